import type { Ground } from '@fingerpost/domain/records/grounds';
import { formatNextInspection } from '@fingerpost/domain/rules/ground-condition';
import { formatDateTime } from '@fingerpost/domain/time/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useVillageTime } from '@/hooks/useVillage';
import { spacing, useBreakpoints } from '@/styles';
import { Badge } from '../base/Badge';
import { Card } from '../base/Card';
import { IconBadge } from '../base/IconBadge';
import { IconText } from '../base/IconText';
import { Row, Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { GROUND_STATUS_BADGES } from './groundStatusBadges';

interface GroundCardProps {
  ground: Ground;
  /** Shown instead of the icon. */
  leading?: ReactNode;
  trailing: ReactNode;
  isSelected?: boolean;
}

export function GroundCard({ ground, leading, trailing, isSelected }: GroundCardProps) {
  const time = useVillageTime();
  const { isCompact } = useBreakpoints();
  const nextInspection = formatNextInspection(ground, time);
  const badge = GROUND_STATUS_BADGES[ground.status];
  return (
    <Card testID="ground" isSelected={isSelected} style={styles.card}>
      <Row align="flex-start">
        {leading ?? (!isCompact && <IconBadge icon="soccer-field" tone={badge.tone} />)}
        <Stack fill gap="xs" style={styles.details}>
          <Row align="flex-start">
            <Stack fill gap="xs">
              <Text variant="subheading" headingLevel={2}>
                {ground.name}
              </Text>
              <Badge {...badge} />
            </Stack>
            {trailing}
          </Row>
          {!!ground.note && <Text variant="smallBody">{ground.note}</Text>}
          {nextInspection && <IconText icon="clipboard-check-outline" text={nextInspection} color="text" />}
          <IconText icon="clock-outline" text={`Updated ${formatDateTime(ground.updated_at, time)}`} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 }, details: { paddingLeft: spacing.xs } });
