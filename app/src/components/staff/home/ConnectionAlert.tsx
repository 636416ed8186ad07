import type { Connection } from '@fingerpost/domain/records/connections';
import { getConnectionHealth } from '@fingerpost/domain/rules/connection-health';
import { formatList } from '@fingerpost/domain/text';
import { useVillageTime } from '@/hooks/useVillage';
import { TaskCallout } from '../TaskCallout';
import { CONNECTION_ROWS } from './ConnectionCard';

export function ConnectionAlert({ connections }: { connections: Connection[] }) {
  const { now } = useVillageTime();
  const failingTitles = connections
    .filter((connection) => ['failing', 'silent'].includes(getConnectionHealth(connection, now)))
    .map(({ name }) => CONNECTION_ROWS[name].title);
  if (failingTitles.length === 0) return null;
  return (
    <TaskCallout
      tone="danger"
      title={`Not working: ${formatList(failingTitles)}`}
      buttonLabel="See why"
      target={['StaffConnections']}
    />
  );
}
