import type { CalendarDate } from '@fingerpost/domain/records/common';
import { findBusiestHour } from '@fingerpost/domain/rules/parking-patterns';
import { formatClockTime, formatDate } from '@fingerpost/domain/time/format';
import { memo } from 'react';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { BarChart } from '../charts/BarChart';

const LABELED_HOURS = [6, 12, 18];

interface UsualSpacesChartProps {
  carParkName: string;
  freeSpacesByHour: (number | null)[];
  today: CalendarDate;
  currentHour: number;
}

function formatHour(hour: number): string {
  return formatClockTime(`${hour}:00`);
}

function getAxisLabel(hour: number, currentHour: number): string {
  // The chart's edge would cut off a label under the first or last bar.
  const nowLabelHour = Math.min(Math.max(currentHour, 1), 22);
  if (hour === nowLabelHour) return 'Now';
  return LABELED_HOURS.includes(hour) && Math.abs(hour - nowLabelHour) > 2 ? formatHour(hour) : '';
}

// Memoized because the screen re-renders on each clock tick.
export const UsualSpacesChart = memo(function UsualSpacesChart({
  carParkName,
  freeSpacesByHour,
  today,
  currentHour,
}: UsualSpacesChartProps) {
  const description = `Usual free spaces on ${formatDate(today, 'weekday')}s`;
  return (
    <Stack gap="none">
      <Text variant="label">Best time to park</Text>
      <Text variant="caption">
        {description}. Fewest at {formatHour(findBusiestHour(freeSpacesByHour))}.
      </Text>
      <BarChart
        label={`${description} at ${carParkName}`}
        groupHeading="Hour"
        series={[{ name: 'Free spaces', tone: 'success' }]}
        groups={freeSpacesByHour.map((freeSpaces, hour) => ({
          label: hour === currentHour ? `${formatHour(hour)} (now)` : formatHour(hour),
          axisLabel: getAxisLabel(hour, currentHour),
          values: [freeSpaces],
          isHighlighted: hour === currentHour,
        }))}
        height={84}
        hasValueLabels={false}
      />
    </Stack>
  );
});
