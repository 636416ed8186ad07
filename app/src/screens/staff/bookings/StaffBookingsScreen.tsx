import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { isCollectionFinished } from '@fingerpost/domain/rules/collection-date-edits';
import { MINUTE_MS, getToday } from '@fingerpost/domain/time/calendar';
import { Stack } from '@/components/base/Layout';
import { Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { CollectionDayCard } from '@/components/staff/bookings/dates/CollectionDayCard';
import { BookingFilters } from '@/components/staff/bookings/list/BookingFilters';
import { BookingList } from '@/components/staff/bookings/list/BookingList';
import { DateFilterChips, DateFilterList } from '@/components/staff/bookings/list/DateFilters';
import { HeaderActions } from '@/components/staff/bookings/list/HeaderActions';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';
import type { ScreenProps } from '@/navigation/screenTable';
import { spacing, useBreakpoints } from '@/styles';

const LIVE_QUERY_OPTIONS = { refetchInterval: MINUTE_MS };

export function StaffBookingsScreen({ navigation, route }: ScreenProps<'StaffBookings'>) {
  const { isDesk } = useBreakpoints();
  const today = getToday(useVillageTime());
  const filter = route.params ?? {};
  const query = { ...filter, q: useDebouncedValue(filter.q) };
  const bookings = usePagedQuery(staffBookingRoutes.list, { query }, LIVE_QUERY_OPTIONS);
  const loads = useRouteQuery(staffBookingRoutes.listLoads, {}, LIVE_QUERY_OPTIONS);
  const queries = [bookings, loads];

  const selectedLoad = loads.data?.find(({ id }) => id === filter.collection_date_id);
  const dateFilterProps = {
    loads: loads.data?.filter((load) => load === selectedLoad || !isCollectionFinished(load, today)) ?? [],
    selectedId: filter.collection_date_id,
    onSelect: (id: string | undefined) => navigation.setParams({ collection_date_id: id }),
  };
  const bookingList = (
    <BookingList
      bookings={bookings}
      queries={queries}
      isFiltered={Object.values(query).some(Boolean)}
      header={
        <>
          <BookingFilters filter={filter} onChange={navigation.setParams} />
          {!isDesk && <DateFilterChips {...dateFilterProps} />}
          {selectedLoad && <CollectionDayCard load={selectedLoad} />}
        </>
      }
    />
  );

  return (
    <Screen
      title="Cleanup bookings"
      appearance="staff"
      width="wide"
      queries={queries}
      isScrollable={false}
      actions={<HeaderActions filter={query} />}
    >
      {isDesk ? (
        <SplitView
          listWidth={380}
          list={<DateFilterList {...dateFilterProps} />}
          // The margin cancels the pane's padding, since the list brings its own.
          detail={
            <Stack fill style={{ margin: -spacing.md }}>
              {bookingList}
            </Stack>
          }
        />
      ) : (
        bookingList
      )}
    </Screen>
  );
}
