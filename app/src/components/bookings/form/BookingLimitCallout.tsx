import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import type { NewBooking } from '@fingerpost/domain/routes/bookings';
import { countOpenBookingsAround, MAX_OPEN_BOOKINGS } from '@fingerpost/domain/rules/booking-limit';
import { useWatch } from 'react-hook-form';
import { usePublicList } from '@/hooks/usePublicList';
import { Callout } from '../../base/Callout';

/** Counts the open bookings that weigh against the chosen date, or else against the first one on offer. */
export function BookingLimitCallout({ bookings }: { bookings: CleanupBooking[] }) {
  const selectedId = useWatch<NewBooking>({ name: 'collection_date_id' });
  const dates = usePublicList('collection-dates').data ?? [];
  const collectionDate = dates.find(({ id }) => id === selectedId) ?? dates[0];
  if (!collectionDate) return null;

  const openCount = countOpenBookingsAround(bookings, collectionDate.date);
  const title = `${openCount} of ${MAX_OPEN_BOOKINGS} open bookings`;
  return openCount < MAX_OPEN_BOOKINGS ? (
    <Callout tone="info" title={title} message={`You can have ${MAX_OPEN_BOOKINGS} open in any 12 months.`} />
  ) : (
    <Callout tone="warning" title={title} message="You can book again once one is collected or cancelled." />
  );
}
