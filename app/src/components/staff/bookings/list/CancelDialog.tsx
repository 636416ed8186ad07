import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { useFormState } from 'react-hook-form';
import { FormTextField } from '@/components/form/FormTextField';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/toasts';
import { FormDialog } from '../../FormDialog';

export function CancelDialog({
  booking: { id, reference },
  onClose,
}: {
  booking: StaffBooking;
  onClose(): void;
}) {
  const { form, createSubmitHandler } = useSchemaForm(staffBookingRoutes.cancel.body, { reason: '' });
  const { isDirty } = useFormState({ control: form.control });
  const cancellation = useRouteMutation(staffBookingRoutes.cancel);

  const submitForm = createSubmitHandler(async (body) => {
    await cancellation.mutateAsync({ id, body });
    onClose();
    showToast(`${reference} is cancelled.`);
  });

  return (
    <FormDialog
      title={`Cancel ${reference}?`}
      control={form.control}
      submitLabel="Cancel booking"
      isDestructive
      hasTypedText={isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The resident is told this, and the slot is freed."
        multiline
      />
    </FormDialog>
  );
}
