import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { BarChart } from '@/components/charts/BarChart';
import type { ChartData } from '@/components/charts/chartData';
import { fitChartLabels } from '@/components/charts/chartLabels';
import { ChartTable } from '@/components/charts/ChartTable';
import { useBreakpoints, useFontScale } from '@/styles';

const MIN_TABLE_WIDTH = 250;

interface ChartCardProps extends ChartData {
  /** Unless false, it is shown instead of the chart. */
  emptyMessage: string | false;
}

/** A bar chart that switches to a table, whose figures are full-size keyboard and touch targets. */
export function ChartCard({ emptyMessage, ...chart }: ChartCardProps) {
  const fontScale = useFontScale();
  const { isLargeText } = useBreakpoints();
  const [isTableShown, setIsTableShown] = useState(false);
  const [width, setWidth] = useState(0);
  const toggleLabel = isTableShown ? 'Chart' : 'Table';

  if (emptyMessage) {
    return (
      <Card title={chart.label} style={styles.card}>
        <Text color="mutedText">{emptyMessage}</Text>
      </Card>
    );
  }
  return (
    <Card gap="xs" style={styles.card}>
      <Row wrap={isLargeText} justify="space-between">
        <Text variant="subheading" headingLevel={2}>
          {chart.label}
        </Text>
        <Button
          label={toggleLabel}
          accessibleName={`${toggleLabel}: ${chart.label}`}
          icon={isTableShown ? 'chart-bar' : 'table'}
          variant="quiet"
          size="small"
          onPress={() => setIsTableShown(!isTableShown)}
        />
      </Row>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {isTableShown ? (
          <ScrollView horizontal>
            <View style={{ width: Math.max(width, MIN_TABLE_WIDTH * fontScale) }}>
              <ChartTable {...chart} />
            </View>
          </ScrollView>
        ) : (
          <BarChart {...chart} {...fitChartLabels(chart.groups, width)} height={180} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
