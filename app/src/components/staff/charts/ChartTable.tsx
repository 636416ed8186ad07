import { formatNumber } from '@fingerpost/domain/text';
import { View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { createStyles, MIN_TARGET_SIZE } from '@/styles';
import type { ChartData } from './chartData';

/** A chart's values as a table. With `onSelect`, each value is a button. */
export function ChartTable({
  label,
  groupHeading,
  series,
  groups,
  onSelect,
}: Omit<ChartData, 'onSelect'> & Partial<Pick<ChartData, 'onSelect'>>) {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      <Row role="row" accessible style={styles.row}>
        {[groupHeading, ...series.map(({ name }) => name)].map((heading, columnIndex) => (
          <View key={heading} role="columnheader" style={columnIndex === 0 ? styles.rowHeader : styles.cell}>
            <Text variant="label">{heading}</Text>
          </View>
        ))}
      </Row>
      {groups.map((group, groupIndex) => (
        <Row key={group.label} role="row" style={styles.row}>
          <View role="rowheader" style={styles.rowHeader}>
            <Text>{group.label}</Text>
          </View>
          {series.map(({ name }, seriesIndex) => {
            const value = group.values[seriesIndex] ?? null;
            const text = value === null ? 'No data' : formatNumber(value);
            return (
              <View key={name} role="cell" style={styles.cell}>
                {onSelect ? (
                  <Button
                    label={text}
                    accessibleName={`${text} ${name.toLowerCase()}, ${group.label}`}
                    variant="quiet"
                    size="small"
                    onPress={() => onSelect(groupIndex, seriesIndex)}
                    style={styles.button}
                  />
                ) : (
                  <Text>{text}</Text>
                )}
              </View>
            );
          })}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: MIN_TARGET_SIZE, borderBottomWidth: 1, borderColor: colors.border },
  rowHeader: { flex: 3 },
  cell: { flex: 2, alignItems: 'center' },
  button: { alignSelf: 'stretch' },
}));
