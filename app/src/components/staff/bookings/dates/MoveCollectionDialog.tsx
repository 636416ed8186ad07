import type { CollectionLoad } from '@fingerpost/domain/records/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { countMissingSlots, PAST_DATE_MESSAGE } from '@fingerpost/domain/rules/collection-date-edits';
import { calendarDateSchema } from '@fingerpost/domain/schemas/values';
import { formatCount } from '@fingerpost/domain/text';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { Callout } from '@/components/base/Callout';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Text } from '@/components/base/Text';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useVillageTime } from '@/hooks/useVillage';
import { showToast } from '@/lib/toasts';
import { FormDialog } from '../../FormDialog';
import { FutureDateField } from './FutureDateField';
import { describeLoad } from './LoadSummary';
import { useMoveTargets } from './useMoveTargets';

const SUGGESTED_DATE_COUNT = 4;
const collectionDateRoutes = getStaffListRoutes('collection-dates');

export function MoveCollectionDialog({ source, onClose }: { source: CollectionLoad; onClose(): void }) {
  const today = getToday(useVillageTime());
  const schema = v.object({
    date: v.pipe(
      calendarDateSchema,
      v.gtValue(today, PAST_DATE_MESSAGE),
      v.notValue(source.date, 'The bookings are already on this date.'),
    ),
  });
  const { form, createSubmitHandler } = useSchemaForm(schema, { date: '' });
  const date = useWatch({ control: form.control, name: 'date' });
  const targets = useMoveTargets(source.id);
  const target = targets.find((load) => load.date === date);
  const missingSlotCount = target ? countMissingSlots(target, source.open_count) : 0;
  const dateCreation = useRouteMutation(collectionDateRoutes.create);
  const move = useRouteMutation(staffBookingRoutes.moveAll);

  const submitForm = createSubmitHandler(async () => {
    // A new date starts with no slots, so that nobody else can book it before the move.
    const { id } = target ?? (await dateCreation.mutateAsync({ body: { date, slots: 0 } }));
    const body = { collection_date_id: id, raise_slots: !target || missingSlotCount > 0 };
    const { moved_count } = await move.mutateAsync({ id: source.id, body });
    onClose();
    showToast(`${formatCount(moved_count, 'booking')} moved to ${formatDate(date)}.`);
  });

  return (
    <FormDialog
      title={`Move ${formatCount(source.open_count, 'open booking')}`}
      control={form.control}
      submitLabel={
        missingSlotCount > 0
          ? `Add ${formatCount(missingSlotCount, 'slot')} and move`
          : 'Move and tell everyone'
      }
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text>
        Each resident is told of the new date, and {formatDate(source.date)} closes to new bookings.
      </Text>
      <FutureDateField control={form.control} label="New date" />
      {targets.length > 0 && (
        <ChipGroup role="radiogroup" label="Next collection dates">
          {targets.slice(0, SUGGESTED_DATE_COUNT).map((load) => (
            <Chip
              key={load.id}
              role="radio"
              label={formatDate(load.date, 'medium')}
              isSelected={load === target}
              onPress={() => form.setValue('date', load.date, { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      {target && (
        <Callout
          role="status"
          tone={missingSlotCount > 0 ? 'warning' : 'success'}
          title={
            missingSlotCount > 0
              ? `Short by ${formatCount(missingSlotCount, 'slot')}`
              : 'There is room for everyone'
          }
          message={describeLoad(target)}
        />
      )}
      {!target && date > today && date !== source.date && (
        <Callout
          role="status"
          tone="info"
          message={`${formatDate(date)} will be added as a collection date, for these bookings only.`}
        />
      )}
    </FormDialog>
  );
}
