import type { Connection, ConnectionName } from '@fingerpost/domain/records/connections';
import { type ConnectionHealth, getConnectionHealth } from '@fingerpost/domain/rules/connection-health';
import { formatDateTime } from '@fingerpost/domain/time/format';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '@/components/base/Badge';
import { Callout } from '@/components/base/Callout';
import { Card } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { Row } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { useVillageTime } from '@/hooks/useVillage';

export const CONNECTION_ROWS: Record<ConnectionName, { title: string; subtitle: string; icon: IconName }> = {
  mail: { title: 'Mail', subtitle: 'Sign-in codes, receipts and updates', icon: 'email-outline' },
  push: { title: 'Push', subtitle: 'Alerts on phones. Without it, people get email.', icon: 'bell-outline' },
  catalogue: { title: 'Library catalogue', subtitle: 'Answers Library searches', icon: 'bookshelf' },
  parking: { title: 'Parking', subtitle: 'Live counts from counters or a feed', icon: 'parking' },
};

const HEALTH_BADGES: Record<ConnectionHealth, BadgeProps> = {
  notConfigured: { label: 'Not set up', icon: 'minus-circle-outline', tone: 'neutral' },
  unused: { label: 'Set up', icon: 'power-plug-outline', tone: 'info' },
  working: { label: 'Working', icon: 'check-circle', tone: 'success' },
  failing: { label: 'Failing', icon: 'alert-circle', tone: 'danger' },
  silent: { label: 'No recent readings', icon: 'clock-alert-outline', tone: 'warning' },
};

export function ConnectionCard({ connection }: { connection: Connection }) {
  const time = useVillageTime();
  const health = getConnectionHealth(connection, time.now);
  const { name, is_configured, last_success_at, last_error_at, last_error } = connection;
  const lastSuccess = last_success_at
    ? `Last worked ${formatDateTime(last_success_at, time)}`
    : 'Nothing has gone through it yet';

  return (
    <Card style={styles.card} testID={`connection-${name}`}>
      <ListRow {...CONNECTION_ROWS[name]} tone={HEALTH_BADGES[health].tone} />
      <Row wrap>
        <Badge {...HEALTH_BADGES[health]} />
        <Text variant="caption">
          {is_configured ? lastSuccess : 'Your IT officer can turn this on in the server’s settings'}
        </Text>
      </Row>
      {is_configured && last_error_at !== null && (
        <Callout
          tone={health === 'failing' ? 'danger' : 'neutral'}
          title={`Last error, ${formatDateTime(last_error_at, time)}`}
          message={last_error ?? undefined}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
