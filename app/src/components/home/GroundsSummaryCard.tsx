import type { Ground } from '@fingerpost/domain/records/grounds';
import { summarizeGrounds } from '@fingerpost/domain/rules/ground-summary';
import { StyleSheet } from 'react-native';
import { useNavigate } from '@/hooks/useNavigate';
import { Card } from '../base/Card';
import { Chevron, ListRow } from '../base/ListRow';
import { Text } from '../base/Text';
import { GROUND_STATUS_BADGES } from '../grounds/groundStatusBadges';

export function GroundsSummaryCard({ grounds }: { grounds: Ground[] }) {
  const { navigateTo } = useNavigate();
  const { status, headline, detail } = summarizeGrounds(grounds);
  const { icon, tone } = status
    ? GROUND_STATUS_BADGES[status]
    : ({ icon: 'soccer-field', tone: 'neutral' } as const);
  return (
    <Card gap="sm" onPress={() => navigateTo('Grounds')} style={styles.card}>
      <Text variant="eyebrow">Grounds today</Text>
      <ListRow icon={icon} tone={tone} title={headline} subtitle={detail} trailing={<Chevron />} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
