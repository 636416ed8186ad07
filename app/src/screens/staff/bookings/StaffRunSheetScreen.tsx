import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { formatDate } from '@fingerpost/domain/time/format';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { ScreenList } from '@/components/list/ScreenList';
import { Screen } from '@/components/screen/Screen';
import { printRunSheet } from '@/components/staff/bookings/run-sheet/printRunSheet';
import { RunSummaryCard } from '@/components/staff/bookings/run-sheet/RunSummaryCard';
import { StreetCard } from '@/components/staff/bookings/run-sheet/StreetCard';
import { STAFF_POLLING } from '@/components/staff/polling';
import { StaffHeaderButton } from '@/components/staff/StaffHeaderButton';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillage } from '@/hooks/useVillage';
import { showErrorToast } from '@/lib/toasts';
import type { ScreenProps } from '@/navigation/screenTable';

export function StaffRunSheetScreen({ route }: ScreenProps<'StaffRunSheet'>) {
  const { council_name } = useVillage();
  const query = useRouteQuery(staffBookingRoutes.getRunSheet, { id: route.params.id }, STAFF_POLLING);
  const runSheet = query.data;
  const hasStops = runSheet !== undefined && runSheet.streets.length > 0;

  return (
    <Screen
      title="Run sheet"
      subtitle={runSheet && formatDate(runSheet.collection_date.date)}
      appearance="staff"
      queries={[query]}
      isScrollable={false}
      actions={
        hasStops && (
          <StaffHeaderButton
            label="Print"
            icon="printer-outline"

            onPress={() => printRunSheet(runSheet, council_name).catch(showErrorToast)}
          />
        )
      }
    >
      <ScreenList
        width="narrow"
        queries={[query]}
        items={runSheet?.streets}
        getKey={(street) => street.name}
        renderItem={(item) => <StreetCard street={item} />}
        header={hasStops ? <RunSummaryCard runSheet={runSheet} /> : null}
        placeholder={
          <ListPlaceholder
            query={query}
            icon="truck-outline"
            title="No stops on this day"
            message="Bookings for this date will be listed here, street by street."
          />
        }
      />
    </Screen>
  );
}
