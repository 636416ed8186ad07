import { connectionRoutes } from '@fingerpost/domain/routes/connections';
import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { Grid } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ConnectionCard } from '@/components/staff/home/ConnectionCard';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useBreakpoints } from '@/styles';

export function StaffConnectionsScreen() {
  const { isPhone } = useBreakpoints();
  const connections = useRouteQuery(connectionRoutes.list, {}, { refetchInterval: MINUTE_MS });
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
