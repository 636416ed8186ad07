import type { ReportEvent } from '@fingerpost/domain/records/reports';
import { capitalizeText } from '@fingerpost/domain/text';
import { formatDateTime } from '@fingerpost/domain/time/format';
import { View } from 'react-native';
import { useVillageTime } from '@/hooks/useVillage';
import { createStyles, radius, spacing, useBreakpoints } from '@/styles';
import type { BadgeProps } from '../base/Badge';
import { IconBadge } from '../base/IconBadge';
import { Row, Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { REPORT_STATUS_BADGES } from './reportAppearance';

const REPLY_BADGE: BadgeProps = { label: 'Update', icon: 'message-text', tone: 'teal' };

/** A report's status changes and staff's replies, oldest first. */
export function ReportTimeline({ history }: { history: ReportEvent[] }) {
  const styles = useStyles();
  const { isLargeText } = useBreakpoints();
  const time = useVillageTime();
  return (
    <View role="list" aria-label="Status history">
      {history.map((event, index) => {
        const isReply = event.status === history[index - 1]?.status;
        const { label, icon, tone } = isReply ? REPLY_BADGE : REPORT_STATUS_BADGES[event.status];
        const isLast = index === history.length - 1;
        return (
          <Row key={event.id} role="listitem" align="stretch" gap={isLargeText ? 'sm' : 'md'}>
            <Stack gap="none" align="center">
              <IconBadge icon={icon} tone={tone} size={isLargeText ? 24 : 36} />
              {!isLast && <View style={styles.connector} />}
            </Stack>
            <Stack fill gap="none" style={!isLast && styles.spaced}>
              <Text variant="label">{label}</Text>
              <Text variant="caption">{capitalizeText(formatDateTime(event.at, time))}</Text>
              {!!event.note && (
                <View style={styles.note}>
                  <Text variant="eyebrow">Council’s reply</Text>
                  <Text selectable>{event.note}</Text>
                </View>
              )}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: spacing.md + spacing.xs },
  note: {
    marginTop: spacing.sm,
    padding: spacing.sm + spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
}));
