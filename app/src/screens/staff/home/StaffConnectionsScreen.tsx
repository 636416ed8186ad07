import { connectionRoutes } from '@fingerpost/domain/routes/connections';
import { Grid } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ConnectionCard } from '@/components/staff/home/ConnectionCard';
import { STAFF_POLLING } from '@/components/staff/polling';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useBreakpoints } from '@/styles';

export function StaffConnectionsScreen() {
  const { isPhone } = useBreakpoints();
  const connections = useRouteQuery(connectionRoutes.list, {}, STAFF_POLLING);
  return (
    <Screen
      title="Connections"
      subtitle="The systems that the app relies on"
      appearance="staff"
      width="wide"
      queries={[connections]}
    >
      <QueryView query={connections}>
        {(records) => (
          <Grid columns={isPhone ? 1 : 2} gap="md">
            {records.map((connection) => (
              <ConnectionCard key={connection.name} connection={connection} />
            ))}
          </Grid>
        )}
      </QueryView>
    </Screen>
  );
}
