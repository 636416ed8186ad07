import type { Ground } from '@fingerpost/domain/records/grounds';
import { formatNextInspection } from '@fingerpost/domain/rules/ground-condition';
import { formatDateTime } from '@fingerpost/domain/time/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useVillageTime } from '@/hooks/useVillage';
import { Badge } from '../base/Badge';
import { Card } from '../base/Card';
import { IconText } from '../base/IconText';
import { Row, Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { GROUND_STATUS_BADGES } from './groundStatusBadges';

interface GroundCardProps {
  ground: Ground;
  leading?: ReactNode;
  trailing: ReactNode;
  isSelected?: boolean;
}

export function GroundCard({ ground, leading, trailing, isSelected }: GroundCardProps) {
  const time = useVillageTime();
  const nextInspection = formatNextInspection(ground, time);
  return (
    <Card testID="ground" gap="sm" isSelected={isSelected} style={styles.card}>
      <Row align="flex-start">
        {leading}
        <Stack fill gap="xs">
          <Text variant="subheading" headingLevel={2}>
            {ground.name}
          </Text>
          <Badge {...GROUND_STATUS_BADGES[ground.status]} />
        </Stack>
        {trailing}
      </Row>
      {!!ground.note && <Text>{ground.note}</Text>}
      <Stack gap="xs">
        {nextInspection && (
          <IconText icon="clipboard-check-outline" text={nextInspection} color="accentText" />
        )}
        <IconText icon="clock-outline" text={`Updated ${formatDateTime(ground.updated_at, time)}`} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
