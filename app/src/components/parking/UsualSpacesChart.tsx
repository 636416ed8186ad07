import type { CalendarDate } from '@fingerpost/domain/records/common';
import { findBusiestHour } from '@fingerpost/domain/rules/parking-patterns';
import { formatClockTime, formatDate } from '@fingerpost/domain/time/format';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { spacing, useTheme } from '@/styles';
import { Stack } from '../base/Layout';
import { Text } from '../base/Text';

const HOUR_COUNT = 24;
const HOUR_WIDTH = 14;
const BAR_WIDTH = 9;
const PLOT_HEIGHT = 44;
const LABEL_WIDTH = 48;
const LABELED_HOURS = [6, 12, 18];
const SPOKEN_HOURS = [8, 10, 12, 14, 16, 18];

interface UsualSpacesChartProps {
  freeSpacesByHour: (number | null)[];
  today: CalendarDate;
  currentHour: number;
}

function formatHour(hour: number): string {
  return formatClockTime(`${hour}:00`);
}

function AxisLabel({ hour, isNow = false }: { hour: number; isNow?: boolean }) {
  return (
    <Text
      variant={isNow ? 'smallLabel' : 'caption'}
      align="center"
      maxFontSizeMultiplier={1}
      style={[styles.axisLabel, { left: `${(100 * (hour + 0.5)) / HOUR_COUNT}%` }]}
    >
      {isNow ? 'Now' : formatHour(hour)}
    </Text>
  );
}

/** The bars are strokes of one path, since every card in the list has a chart. */
export function UsualSpacesChart({ freeSpacesByHour, today, currentHour }: UsualSpacesChartProps) {
  const { solid, border } = useTheme().colors.tones.success;
  const maxFreeSpaces = Math.max(1, ...freeSpacesByHour.map((freeSpaces) => freeSpaces ?? 0));
  const barPaths = freeSpacesByHour.map((freeSpaces, hour) => {
    if (freeSpaces === null) return '';
    const height = ((PLOT_HEIGHT - BAR_WIDTH) * freeSpaces) / maxFreeSpaces;
    return `M${(hour + 0.5) * HOUR_WIDTH} ${PLOT_HEIGHT - BAR_WIDTH / 2}v${-height}`;
  });
  const spokenFigures = [...new Set([currentHour, ...SPOKEN_HOURS])]
    .filter((hour) => freeSpacesByHour[hour] !== null)
    .map((hour) => `${freeSpacesByHour[hour]} at ${hour === currentHour ? 'this hour' : formatHour(hour)}`);

  return (
    <Stack gap="none">
      <Text variant="label">Best time to park</Text>
      <Text variant="caption">
        Usual free spaces on {formatDate(today, 'weekday')}s. Fewest at{' '}
        {formatHour(findBusiestHour(freeSpacesByHour))}.
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Usual free spaces: ${spokenFigures.join(', ')}`}
        style={styles.chart}
      >
        <Svg
          width="100%"
          height={PLOT_HEIGHT}
          viewBox={`0 0 ${HOUR_COUNT * HOUR_WIDTH} ${PLOT_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <G strokeWidth={BAR_WIDTH} strokeLinecap="round">
            <Path d={barPaths.join('')} stroke={border} />
            <Path d={barPaths[currentHour]} stroke={solid} />
          </G>
        </Svg>
        <AxisLabel hour={currentHour} isNow />
        {LABELED_HOURS.filter((hour) => Math.abs(hour - currentHour) > 3).map((hour) => (
          <AxisLabel key={hour} hour={hour} />
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chart: { maxWidth: 420, marginTop: spacing.sm, paddingBottom: spacing.md + spacing.xs },
  axisLabel: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
