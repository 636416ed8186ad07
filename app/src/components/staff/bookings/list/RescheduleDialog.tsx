import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { formatDate } from '@fingerpost/domain/time/format';
import { useController } from 'react-hook-form';
import { Text } from '@/components/base/Text';
import { Checkbox } from '@/components/form/Checkbox';
import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/toasts';
import { FormDialog } from '../../FormDialog';
import { describeLoad } from '../dates/LoadSummary';
import { useMoveTargets } from '../dates/useMoveTargets';

export function RescheduleDialog({ booking, onClose }: { booking: StaffBooking; onClose(): void }) {
  const { form, createSubmitHandler } = useSchemaForm(staffBookingRoutes.reschedule.body, {
    collection_date_id: '',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'collection_date_id' });
  const targets = useMoveTargets(booking.collection_date_id).filter(({ booked, slots }) => booked < slots);
  const move = useRouteMutation(staffBookingRoutes.reschedule);

  const submitForm = createSubmitHandler(async (body) => {
    const { reference, collection_date } = await move.mutateAsync({ id: booking.id, body });
    onClose();
    showToast(`${reference} moved to ${formatDate(collection_date)}.`);
  });

  return (
    <FormDialog
      title={`Reschedule ${booking.reference}`}
      control={form.control}
      submitLabel="Move and tell the resident"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text>
        It is booked for {formatDate(booking.collection_date)}.{' '}
        {targets.length > 0
          ? 'Choose the new date.'
          : 'No other date has room, so add a date or more slots first.'}
      </Text>
      <ChoiceGroup label="New date" error={fieldState.error?.message}>
        {targets.map((load) => (
          <Checkbox
            key={load.id}
            role="radio"
            label={formatDate(load.date, 'full')}
            description={describeLoad(load)}
            isChecked={load.id === field.value}
            onChange={() => field.onChange(load.id)}
          />
        ))}
      </ChoiceGroup>
    </FormDialog>
  );
}
