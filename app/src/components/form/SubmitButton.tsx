import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Button, type ButtonProps } from '../base/Button';
import { Callout } from '../base/Callout';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';

interface SubmitButtonProps<Values extends FieldValues, Output> extends ButtonProps {
  control: Control<Values, unknown, Output>;
}

/** A form's button, with the reason above it when the form was refused or cannot be sent. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  disabled,
  style,
  ...buttonProps
}: SubmitButtonProps<Values, Output>) {
  const { errors, isSubmitting } = useFormState({ control });
  const isOnline = useIsOnline();
  const { root: formError, ...fieldErrors } = errors;
  return (
    <Stack gap="sm" style={style}>
      {!isOnline && (
        <Callout
          tone="warning"
          icon="wifi-off"
          message="What you have entered is kept. You can send it once you are back online."
        />
      )}
      {isOnline && formError && <Callout role="alert" tone="danger" message={formError.message} />}
      {Object.keys(fieldErrors).length > 0 && (
        <Text variant="caption" color="danger" align="center">
          Check the details marked above.
        </Text>
      )}
      <Button {...buttonProps} isBusy={isSubmitting} disabled={disabled || !isOnline} />
    </Stack>
  );
}
