import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { radius, useTheme } from '@/styles';
import { BarPlot } from './BarPlot';
import type { ChartData } from './chartData';
import { fitChartLabels } from './chartLabels';
import { ChartTable } from './ChartTable';

// TalkBack skips clipped views, so phones get a spoken description instead of the hidden table.
const HAS_HIDDEN_TABLE = Platform.OS === 'web';

function describeChart({ label, series, groups }: Omit<ChartData, 'onSelect'>): string {
  const descriptions = groups.map(
    ({ label: groupLabel, values }) =>
      `${groupLabel}: ${series.map(({ name }, index) => `${name} ${values[index] ?? 'unknown'}`).join(', ')}`,
  );
  return [label, ...descriptions].join('. ');
}

/** Grouped bars for sighted users, and the same values for screen readers. */
export function BarChart({ width, onSelect, ...props }: ChartData & { width: number }) {
  const { colors } = useTheme();
  const { series, groups } = props;
  return (
    <View {...(!HAS_HIDDEN_TABLE && { accessible: true, role: 'img', 'aria-label': describeChart(props) })}>
      <Stack gap="sm" aria-hidden>
        {series.length > 1 && (
          <Row wrap gap="md">
            {series.map(({ name, tone }) => (
              <Row key={name} gap="xs">
                <View style={[styles.swatch, { backgroundColor: colors.tones[tone].solid }]} />
                <Text variant="caption">{name}</Text>
              </Row>
            ))}
          </Row>
        )}
        <View>
          <BarPlot series={series} {...fitChartLabels(groups, width)} />

          <View style={[StyleSheet.absoluteFill, styles.targets]}>
            {groups.flatMap((group, groupIndex) =>
              series.map(({ name }, seriesIndex) => (
                <Pressable
                  key={`${group.label} ${name}`}
                  tabIndex={-1}
                  onPress={() => onSelect(groupIndex, seriesIndex)}
                  style={({ pressed }) => [styles.target, pressed && { backgroundColor: colors.shadow }]}
                />
              )),
            )}
          </View>
        </View>
      </Stack>
      {HAS_HIDDEN_TABLE && (
        <View style={styles.clipped}>
          <View style={styles.table}>
            <ChartTable {...props} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
  targets: { flexDirection: 'row' },
  target: { flex: 1 },
  clipped: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  table: { position: 'absolute', width: 280 },
});
