import { collectionDateList } from '@fingerpost/domain/lists/collection-date-list';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { formatCount } from '@fingerpost/domain/text';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/toasts';
import { FormDialog } from '../../FormDialog';
import { FormNumberField } from '../../FormNumberField';
import { FutureDateField } from './FutureDateField';

export function AddDatesDialog({ onClose }: { onClose(): void }) {
  const { form, createSubmitHandler } = useSchemaForm(staffBookingRoutes.addWeeklyRun.body, {
    date: '',
    slots: 20,
    week_count: 1,
  });
  const addition = useRouteMutation(staffBookingRoutes.addWeeklyRun);

  const submitForm = createSubmitHandler(async (body) => {
    const addedDates = await addition.mutateAsync({ body });
    const skippedCount = body.week_count - addedDates.length;
    const skippedNote = skippedCount > 0 ? ` ${formatCount(skippedCount, 'was', 'were')} already there.` : '';
    onClose();
    showToast(`${formatCount(addedDates.length, 'date')} added.${skippedNote}`);
  });

  return (
    <FormDialog
      title="Add collection dates"
      control={form.control}
      submitLabel="Add dates"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FutureDateField control={form.control} label="First date" />
      <FormNumberField
        control={form.control}
        name="slots"
        label="Slots"
        hint={collectionDateList.fields.slots.hint}
      />
      <FormNumberField
        control={form.control}
        name="week_count"
        label="Number of weeks"
        hint="1 adds a single date. More repeats it on the same day each week."
      />
    </FormDialog>
  );
}
