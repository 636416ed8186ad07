import { connectionRoutes } from '@fingerpost/domain/routes/connections';
import { overviewRoutes } from '@fingerpost/domain/routes/overview';
import { QueryView } from '@/components/base/QueryView';
import { Skeleton } from '@/components/base/Skeleton';
import { Screen } from '@/components/screen/Screen';
import { ConnectionAlert } from '@/components/staff/home/ConnectionAlert';
import { SetupChecklist } from '@/components/staff/home/SetupChecklist';
import { StaffMenu } from '@/components/staff/home/StaffMenu';
import { WorkloadTiles } from '@/components/staff/home/WorkloadTiles';
import { STAFF_POLLING } from '@/components/staff/polling';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillage } from '@/hooks/useVillage';

export function StaffScreen() {
  const village = useVillage();
  const workload = useRouteQuery(overviewRoutes.getWorkload, {}, STAFF_POLLING);
  const connections = useRouteQuery(connectionRoutes.list, {}, STAFF_POLLING);
  const setup = useRouteQuery(connectionRoutes.getSetup, {});

  return (
    <Screen
      title="Staff area"
      subtitle={village.council_name}
      appearance="staff"
      width="wide"
      queries={[workload, connections, setup]}
    >
      {connections.data && <ConnectionAlert connections={connections.data} />}
      {setup.data && <SetupChecklist emptyLists={setup.data.empty_lists} />}
      <QueryView query={workload} skeleton={<Skeleton rowCount={1} rowHeight={92} />}>
        {(counts) => <WorkloadTiles workload={counts} />}
      </QueryView>
      <StaffMenu />
    </Screen>
  );
}
