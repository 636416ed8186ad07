import { type BookingFilter, staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { isCollectionFinished } from '@fingerpost/domain/rules/collection-date-edits';
import { getToday } from '@fingerpost/domain/time/calendar';
import * as v from 'valibot';
import { Stack } from '@/components/base/Layout';
import { Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { BookingFilters } from '@/components/staff/bookings/list/BookingFilters';
import { BookingList } from '@/components/staff/bookings/list/BookingList';
import { CollectionList } from '@/components/staff/bookings/list/CollectionList';
import { ExportButton } from '@/components/staff/ExportButton';
import { STAFF_POLLING } from '@/components/staff/polling';
import { StaffHeaderButton } from '@/components/staff/StaffHeaderButton';
import { useNavigate } from '@/hooks/useNavigate';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';
import type { ScreenProps } from '@/navigation/screenTable';
import { spacing, useBreakpoints } from '@/styles';

/** A URL that is not a valid filter lists every booking. */
const urlFilterSchema = v.fallback(staffBookingRoutes.export.query, {});

export function StaffBookingsScreen({ navigation, route }: ScreenProps<'StaffBookings'>) {
  const { isDesk } = useBreakpoints();
  const { navigateTo } = useNavigate();
  const today = getToday(useVillageTime());
  const filter: BookingFilter = v.parse(urlFilterSchema, route.params);
  const isFiltered = Object.values(filter).some(Boolean);
  const bookings = usePagedQuery(staffBookingRoutes.list, { query: filter }, STAFF_POLLING);
  const loads = useRouteQuery(staffBookingRoutes.listLoads, {}, STAFF_POLLING);
  const queries = [bookings, loads];

  const selectedLoad = loads.data?.find(({ id }) => id === filter.collection_date_id);
  const offeredLoads =
    loads.data?.filter((load) => load === selectedLoad || !isCollectionFinished(load, today)) ?? [];
  const bookingList = (
    <BookingList bookings={bookings} queries={queries} isFiltered={isFiltered} selectedLoad={selectedLoad} />
  );

  return (
    <Screen
      title="Bookings"
      appearance="staff"
      width="wide"
      queries={queries}
      isScrollable={false}
      actions={
        <>
          <StaffHeaderButton
            label="Collection dates"
            icon="calendar-check-outline"
            onPress={() => navigateTo('StaffCollectionDates')}
          />
          <StaffHeaderButton
            label="Lodge a booking"
            icon="phone-plus"
            onPress={() => navigateTo('StaffLodgeBooking')}
          />
          <ExportButton route={staffBookingRoutes.export} input={{ query: filter }} />
        </>
      }
      toolbar={
        <BookingFilters
          filter={filter}
          isFiltered={isFiltered}
          loads={offeredLoads}
          onChange={navigation.setParams}
          onClear={() => navigation.replaceParams({})}
        />
      }
    >
      {isDesk ? (
        <SplitView
          listWidth={380}
          list={
            <CollectionList
              loads={offeredLoads}
              selectedId={filter.collection_date_id}
              onSelect={(id) => navigation.setParams({ collection_date_id: id })}
            />
          }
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
