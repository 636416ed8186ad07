import type { CollectionLoad, StaffBooking } from '@fingerpost/domain/records/bookings';
import { formatCount } from '@fingerpost/domain/text';
import { Stack } from '@/components/base/Layout';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { LoadMoreFooter } from '@/components/base/LoadMoreFooter';
import { StatusText } from '@/components/base/StatusText';
import { ScreenList } from '@/components/list/ScreenList';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { QueryState } from '@/hooks/useRouteQuery';
import { CollectionDayCard } from '../dates/CollectionDayCard';
import { StaffBookingCard } from './StaffBookingCard';

interface BookingListProps {
  bookings: PagedQuery<StaffBooking>;
  /** What pull to refresh reloads. */
  queries: QueryState<unknown>[];
  isFiltered: boolean;
  /** The collection that the list is filtered to. */
  selectedLoad: CollectionLoad | undefined;
}

export function BookingList({ bookings, queries, isFiltered, selectedLoad }: BookingListProps) {
  const emptyText = isFiltered
    ? { title: 'No bookings match', message: 'Try other words, or clear the filters.' }
    : { title: 'No bookings yet', message: 'Residents can book as soon as there is a collection date.' };
  const countText = bookings.data?.length
    ? `Showing ${formatCount(bookings.data.length, 'booking')}, newest first`
    : '';
  return (
    <ScreenList
      width="wide"
      queries={queries}
      items={bookings.data}
      getKey={({ id }) => id}
      renderItem={(item) => <StaffBookingCard booking={item} />}
      header={
        <Stack gap="sm">
          {selectedLoad && <CollectionDayCard load={selectedLoad} />}
          <StatusText text={countText} />
        </Stack>
      }
      placeholder={
        <ListPlaceholder query={bookings} icon={isFiltered ? 'magnify' : 'truck-outline'} {...emptyText} />
      }
      footer={<LoadMoreFooter query={bookings} />}
    />
  );
}
