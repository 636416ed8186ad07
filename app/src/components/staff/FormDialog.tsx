import type { ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Dialog } from '@/components/base/Dialog';
import { SubmitButton } from '@/components/form/SubmitButton';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  control: Control<Values, unknown, Output>;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues, Output>({
  control,
  submitLabel,
  isDestructive,
  onSubmit,
  ...dialogProps
}: FormDialogProps<Values, Output>) {
  return (
    <Dialog
      {...dialogProps}
      actions={
        <SubmitButton
          control={control}
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onSubmit}
          style={styles.submit}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
