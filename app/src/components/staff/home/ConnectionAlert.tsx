import type { Connection } from '@fingerpost/domain/records/connections';
import { getConnectionHealth } from '@fingerpost/domain/rules/connection-health';
import { formatList } from '@fingerpost/domain/text';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { useNavigate } from '@/hooks/useNavigate';
import { useVillageTime } from '@/hooks/useVillage';
import { CONNECTION_ROWS } from './ConnectionCard';

export function ConnectionAlert({ connections }: { connections: Connection[] }) {
  const { navigateTo } = useNavigate();
  const { now } = useVillageTime();
  const failingTitles = connections
    .filter((connection) => ['failing', 'silent'].includes(getConnectionHealth(connection, now)))
    .map(({ name }) => CONNECTION_ROWS[name].title);
  if (failingTitles.length === 0) return null;
  return (
    <Callout
      tone="danger"
      title={`Not working: ${formatList(failingTitles)}`}
      action={
        <Button
          label="See why"
          variant="secondary"
          size="small"
          onPress={() => navigateTo('StaffConnections')}
        />
      }
    />
  );
}
