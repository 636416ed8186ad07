import type { ListedActivityEntry } from '@fingerpost/domain/records/activity';
import { getToday, toCalendarDate } from '@fingerpost/domain/time/calendar';
import { formatRelativeDate, formatTime } from '@fingerpost/domain/time/format';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/base/Card';
import { IconBadge } from '@/components/base/IconBadge';
import { Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useVillageTime } from '@/hooks/useVillage';
import { spacing, useBreakpoints } from '@/styles';
import { ACTIVITY_SUBJECTS } from './activitySubjects';

/** The first entry of each day also shows the day's heading. */
export function ActivityRow({
  entry,
  previousEntry,
}: {
  entry: ListedActivityEntry;
  previousEntry?: ListedActivityEntry;
}) {
  const { isLargeText } = useBreakpoints();
  const time = useVillageTime();
  const date = toCalendarDate(entry.at, time.timeZone);
  const isFirstOfDay = !previousEntry || toCalendarDate(previousEntry.at, time.timeZone) !== date;
  const subject = ACTIVITY_SUBJECTS.find(({ value }) => value === entry.subject_type);
  return (
    <Stack gap="sm">
      {isFirstOfDay && (
        <Text variant="subheading" headingLevel={2} style={previousEntry && styles.laterHeading}>
          {formatRelativeDate(date, getToday(time))}
        </Text>
      )}
      <Card style={styles.card}>
        {!isLargeText && <IconBadge icon={subject?.icon ?? 'pencil-outline'} size={36} />}
        <Stack fill gap="none">
          <Text>{entry.summary}</Text>
          <Text variant="caption">
            {formatTime(entry.at, time.timeZone)} · {entry.actor_email ?? 'A former staff member'}
          </Text>
        </Stack>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  laterHeading: { marginTop: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xs,
    padding: spacing.sm + spacing.xs,
  },
});
