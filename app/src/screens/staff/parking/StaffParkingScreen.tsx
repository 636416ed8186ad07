import { parkingRoutes } from '@fingerpost/domain/routes/parking';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { formatCount } from '@fingerpost/domain/text';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { EmptyState } from '@/components/base/EmptyState';
import { Grid } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { CarParkControls } from '@/components/staff/parking/CarParkControls';
import { STAFF_POLLING } from '@/components/staff/polling';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useBreakpoints } from '@/styles';

const LIST_ROUTE = getStaffListRoutes('car-parks').list;

export function StaffParkingScreen() {
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const carParksQuery = useRouteQuery(LIST_ROUTE, {}, STAFF_POLLING);
  const sourcesQuery = useRouteQuery(parkingRoutes.listSources, {}, STAFF_POLLING);
  const matchedIds = new Set(carParksQuery.data?.map((carPark) => carPark.external_id));
  const unmatchedSources = (sourcesQuery.data ?? []).filter((source) => !matchedIds.has(source.external_id));

  return (
    <Screen title="Parking counts" appearance="staff" width="wide" queries={[carParksQuery, sourcesQuery]}>
      <QueryView query={carParksQuery}>
        {(carParks) =>
          carParks.length === 0 ? (
            <EmptyState
              icon="parking"
              title="No car parks yet"
              message="Add a car park, then match it to its counter or enter counts by hand."
            >
              <Button
                label="Add car park"
                icon="plus"
                onPress={() => navigateTo('StaffRecord', { list: 'car-parks', id: 'new' })}
              />
            </EmptyState>
          ) : (
            <>
              <QueryView query={sourcesQuery} skeleton={null}>
                {() =>
                  unmatchedSources.length > 0 && (
                    <Callout
                      tone="info"
                      title={`${formatCount(unmatchedSources.length, 'feed ID')} not matched`}
                      message="Choose one as a car park’s Feed ID, and its latest reading shows at once."
                    />
                  )
                }
              </QueryView>
              <Grid columns={isPhone ? 1 : 2} gap="md">
                {carParks.map((carPark) => (
                  <CarParkControls key={carPark.id} carPark={carPark} unmatchedSources={unmatchedSources} />
                ))}
              </Grid>
              <Button
                label="Add or edit car parks"
                icon="playlist-edit"
                variant="secondary"
                size="small"
                style={{ alignSelf: 'flex-start' }}
                onPress={() => navigateTo('StaffList', { list: 'car-parks' })}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
