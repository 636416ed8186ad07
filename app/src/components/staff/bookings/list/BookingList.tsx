import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { formatCount } from '@fingerpost/domain/text';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/base/EmptyState';
import { Stack } from '@/components/base/Layout';
import { LoadMoreFooter } from '@/components/base/LoadMoreFooter';
import { QueryView } from '@/components/base/QueryView';
import { StatusText } from '@/components/base/StatusText';
import { getScrollProps } from '@/components/screen/Screen';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { QueryState } from '@/hooks/useRouteQuery';
import { StaffBookingCard } from './StaffBookingCard';

interface BookingListProps {
  bookings: PagedQuery<StaffBooking>;
  /** What pull to refresh reloads. */
  queries: QueryState<unknown>[];
  isFiltered: boolean;
  header: ReactElement;
}

export function BookingList({ bookings, queries, isFiltered, header }: BookingListProps) {
  const emptyText = isFiltered
    ? { title: 'No bookings match', message: 'Try another date or status, or clear the search.' }
    : { title: 'No bookings yet', message: 'Residents can book as soon as there is a collection date.' };
  const countText = bookings.data?.length
    ? `Showing ${formatCount(bookings.data.length, 'booking')}, newest first`
    : '';
  return (
    <FlatList
      {...getScrollProps(queries, 'wide')}
      data={bookings.data}
      renderItem={({ item }) => <StaffBookingCard booking={item} />}
      ListHeaderComponent={
        <Stack gap="xs">
          {header}
          <StatusText text={countText} />
        </Stack>
      }
      ListEmptyComponent={
        <QueryView query={bookings}>{() => <EmptyState icon="truck-outline" {...emptyText} />}</QueryView>
      }
      ListFooterComponent={<LoadMoreFooter query={bookings} />}
    />
  );
}
