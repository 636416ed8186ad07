import type { Control, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Stack } from '@/components/base/Layout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Screen, type ScreenLayoutProps } from '@/components/screen/Screen';
import { spacing, useBreakpoints } from '@/styles';

interface FormScreenProps<Values extends FieldValues, Output> extends ScreenLayoutProps {
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  onSubmit(): void;
  /** Given after a version conflict, to merge a colleague's changes into the form. */
  onMerge?(): void;
}

/** A staff screen whose Save button stays in view. */
export function FormScreen<Values extends FieldValues, Output>({
  control,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  onMerge,
  ...screenProps
}: FormScreenProps<Values, Output>) {
  const hasColumns = useBreakpoints().isDesk && screenProps.width === 'wide';
  const footer = (
    <Stack gap="sm" style={hasColumns && styles.lastColumn}>
      <SubmitButton
        control={control}
        label={submitLabel}
        icon="check"
        disabled={isSubmitDisabled}
        onPress={onSubmit}
      />
      {onMerge && <Button label="Load theirs and keep my edits" variant="secondary" onPress={onMerge} />}
    </Stack>
  );
  return <Screen {...screenProps} appearance="staff" footer={footer} />;
}

const styles = StyleSheet.create({
  lastColumn: { alignSelf: 'flex-end', width: '50%', paddingLeft: spacing.sm },
});
