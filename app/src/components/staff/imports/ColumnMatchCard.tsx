import { getListFields } from '@fingerpost/domain/lists/descriptions';
import type { ImportListName, SpreadsheetLayout } from '@fingerpost/domain/records/imports';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { Card, Divider } from '@/components/base/Card';
import { Icon } from '@/components/base/Icon';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { OptionDialog, type SelectOption } from '@/components/form/OptionDialog';
import { MIN_TARGET_SIZE, spacing, useFontScale } from '@/styles';

interface ColumnMatchCardProps {
  listName: ImportListName;
  layout: SpreadsheetLayout;
  fieldKeys: (string | null)[];
  onChange(fieldKeys: (string | null)[]): void;
}

function getFieldOptions(listName: ImportListName): SelectOption<string | null>[] {
  return [
    { value: null, label: 'Left out' },
    ...getListFields(listName).map(([key, { label }]) => ({ value: key, label })),
    { value: 'id', label: 'ID', description: 'Only from a file that was exported here.' },
  ];
}

export function ColumnMatchCard({ listName, layout, fieldKeys, onChange }: ColumnMatchCardProps) {
  const fontScale = useFontScale();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const fieldOptions = getFieldOptions(listName);
  const getHeading = (index: number) => layout.columns[index]?.heading || `Column ${index + 1}`;

  return (
    <Card title="Columns" gap="sm">
      <Text variant="caption">
        From the headings in row {layout.heading_row_number}. Choose one to change what it fills.
      </Text>
      <View>
        {layout.columns.map(({ heading, example }, index) => {
          if (!heading && !example) return null;
          const fieldKey = fieldKeys[index] ?? null;
          const fieldLabel = fieldOptions.find(({ value }) => value === fieldKey)?.label ?? '';
          return (
            <View key={index}>
              <Divider />
              <Touchable
                aria-label={`${getHeading(index)}: ${fieldLabel}`}
                onPress={() => setEditedIndex(index)}
              >
                <Row wrap style={styles.row}>
                  <Stack gap="none" style={[styles.heading, { flexBasis: 100 * fontScale }]}>
                    <Text variant="label">{getHeading(index)}</Text>
                    <Text variant="caption" numberOfLines={1}>
                      {example || 'No values'}
                    </Text>
                  </Stack>
                  <Row gap="xs" style={styles.field}>
                    <Badge
                      label={fieldLabel}
                      icon={fieldKey ? 'arrow-right' : 'minus'}
                      tone={fieldKey ? 'success' : 'neutral'}
                    />
                    <Icon name="chevron-down" />
                  </Row>
                </Row>
              </Touchable>
            </View>
          );
        })}
      </View>
      {editedIndex !== null && (
        <OptionDialog
          title={`What does “${getHeading(editedIndex)}” fill?`}
          options={fieldOptions}
          value={fieldKeys[editedIndex]}
          onSelect={(newKey) =>
            onChange(fieldKeys.map((key, index) => (index === editedIndex ? newKey : key)))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.xs + 2 },
  field: { maxWidth: '100%' },
  heading: { flexGrow: 1, flexShrink: 1 },
});
