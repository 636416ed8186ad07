import { Pressable, StyleSheet, View } from 'react-native';
import { radius, useTheme } from '@/styles';
import { Row, Stack } from '../base/Layout';
import { Text } from '../base/Text';
import { BarPlot, type BarPlotProps } from './BarPlot';
import type { ChartData } from './chartData';
import { ChartTable } from './ChartTable';

/** Grouped bars for sighted users, and the same values as a table for screen readers. */
export function BarChart({ onSelect, ...props }: ChartData & BarPlotProps) {
  const { colors } = useTheme();
  const { series, groups } = props;
  return (
    <View>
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
          <BarPlot {...props} />
          {onSelect && (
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
          )}
        </View>
      </Stack>
      <View style={styles.clipped}>
        <View style={styles.table}>
          <ChartTable {...props} />
        </View>
      </View>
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
