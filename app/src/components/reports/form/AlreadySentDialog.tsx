import type { NewReportInput } from '@fingerpost/domain/routes/reports';
import { randomUUID } from 'expo-crypto';
import { useFormContext } from 'react-hook-form';
import { ApiError } from '@/lib/apiErrors';
import { Button } from '../../base/Button';
import { Dialog } from '../../base/Dialog';
import { Stack } from '../../base/Layout';
import { Text } from '../../base/Text';

interface AlreadySentDialogProps {
  /** The mutation that sends the form. */
  submission: { error: Error | null; reset(): void };
  onKeepFirst(): void;
  onSubmit(): void;
}

/** Opens when a reply was lost and the form was then edited, so the server has its id with other content. */
export function AlreadySentDialog({
  submission: { error, reset },
  onKeepFirst,
  onSubmit,
}: AlreadySentDialogProps) {
  const { setValue, clearErrors } = useFormContext<NewReportInput>();
  if (!(error instanceof ApiError && error.code === 'id_in_use')) return null;

  function closeDialog(): void {
    reset();
    clearErrors('root');
  }

  function keepFirstReport(): void {
    closeDialog();
    onKeepFirst();
  }

  function sendSecondReport(): void {
    closeDialog();
    setValue('id', randomUUID());
    onSubmit();
  }

  return (
    <Dialog title="This report has already arrived" onClose={closeDialog}>
      <Text>
        Your earlier try got through before the connection dropped, so it does not have the changes that you
        have made since.
      </Text>
      <Stack gap="sm">
        <Button label="Keep it as first sent" onPress={keepFirstReport} />
        <Button label="Send this as a second report" variant="secondary" onPress={sendSecondReport} />
      </Stack>
    </Dialog>
  );
}
