import type { CalendarDate } from '@fingerpost/domain/records/common';
import type { Business, WeeklyHours } from '@fingerpost/domain/records/guide';
import { DAYS_PER_WEEK, listPeriodsStartingOn } from '@fingerpost/domain/rules/opening-hours';
import { formatOpeningPeriod } from '@fingerpost/domain/rules/opening-hours-text';
import { formatList } from '@fingerpost/domain/text';
import { addDays } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '@/styles';
import { Card } from '../../base/Card';
import { IconText } from '../../base/IconText';
import { Row } from '../../base/Layout';
import { Text } from '../../base/Text';

const CLOSURE_NOTICE_DAYS = 60;

function WeekTable({ hours, today }: { hours: WeeklyHours; today: CalendarDate }) {
  const styles = useStyles();
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => addDays(today, dayOffset));
  return (
    <View role="list" style={styles.table}>
      {dates.map((date) => {
        const periods = listPeriodsStartingOn(hours, date).map(formatOpeningPeriod);
        return (
          <Row
            key={date}
            role="listitem"
            accessible
            wrap
            gap="none"
            align="flex-start"
            justify="space-between"
            style={[styles.row, date === today && styles.todayRow]}
          >
            <Text>{date === today ? 'Today' : formatDate(date, 'weekday')}</Text>
            <Text align="right" color={periods.length > 0 ? 'text' : 'mutedText'}>
              {periods.join('\n') || 'Closed'}
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

/** The next seven days' hours, upcoming closed dates, and any hours that staff typed as text. */
export function HoursCard({ business, today }: { business: Business; today: CalendarDate }) {
  const { weekly_hours: weeklyHours, hours: hoursText } = business;
  if (!weeklyHours && hoursText === '') return null;
  const lastNoticeDate = addDays(today, CLOSURE_NOTICE_DAYS);
  const closedDays = (weeklyHours?.closed_dates ?? [])
    .filter((date) => today <= date && date <= lastNoticeDate)
    .sort()
    .map((date) => formatDate(date, 'medium'));

  return (
    <Card title="Opening hours" gap="sm">
      {weeklyHours && <WeekTable hours={weeklyHours} today={today} />}
      {closedDays.length > 0 && (
        <IconText
          icon="calendar-remove-outline"
          color="warning"
          text={`Closed on ${formatList(closedDays)}`}
        />
      )}
      {hoursText !== '' && <Text variant={weeklyHours ? 'caption' : 'body'}>{hoursText}</Text>}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { marginHorizontal: -spacing.sm },
  row: {
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  todayRow: { backgroundColor: colors.panel },
}));
