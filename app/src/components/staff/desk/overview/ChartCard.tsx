import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useBreakpoints } from '@/styles';
import { BarChart } from '../../charts/BarChart';
import type { ChartData } from '../../charts/chartData';
import { ChartTable } from '../../charts/ChartTable';

const LARGE_TEXT_TABLE_WIDTH = 520;

interface ChartCardProps extends ChartData {
  /** Unless false, it is shown instead of the chart. */
  emptyMessage: string | false;
}

/** A bar chart that switches to a table, whose figures are full-size keyboard and touch targets. */
export function ChartCard({ emptyMessage, ...chart }: ChartCardProps) {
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
            <View style={{ width: isLargeText ? LARGE_TEXT_TABLE_WIDTH : width }}>
              <ChartTable {...chart} />
            </View>
          </ScrollView>
        ) : (
          <BarChart {...chart} width={width} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
