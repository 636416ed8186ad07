import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { BarChart } from '@/components/charts/BarChart';
import type { ChartData, ChartGroup } from '@/components/charts/chartData';
import { ChartTable } from '@/components/charts/ChartTable';
import { useBreakpoints } from '@/styles';

interface ChartCardProps extends ChartData {
  /** Unless false, it is shown instead of the chart. */
  emptyMessage: string | false;
}

/** Keeps every nth axis label, so that at most `maxCount` remain. */
function thinAxisLabels(groups: ChartGroup[], maxCount: number): ChartGroup[] {
  const step = Math.ceil(groups.length / maxCount);
  return groups.map((group, index) =>
    index % step === Math.floor((step - 1) / 2) ? group : { ...group, axisLabel: '' },
  );
}

/** A bar chart that switches to a table, whose figures are full-size keyboard and touch targets. */
export function ChartCard({ emptyMessage, ...chart }: ChartCardProps) {
  const { isPhone } = useBreakpoints();
  const [isTableShown, setIsTableShown] = useState(false);
  const values = chart.groups.flatMap((group) => group.values);
  // Value labels need a column as wide as the longest of them.
  const labelCharacterCount = values.length * Math.max(...values.map((value) => String(value ?? '').length));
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
      <Row>
        <Text variant="subheading" headingLevel={2} fill>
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
      {isTableShown ? (
        <ChartTable {...chart} />
      ) : (
        <BarChart
          {...chart}
          groups={thinAxisLabels(chart.groups, isPhone ? 6 : 12)}
          height={180}
          hasValueLabels={labelCharacterCount <= (isPhone ? 36 : 72)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
