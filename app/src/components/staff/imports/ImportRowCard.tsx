import { describeChanges, describeRecord } from '@fingerpost/domain/imports/row-description';
import { isMissingPin } from '@fingerpost/domain/imports/summary';
import type { ImportListName, ImportRow } from '@fingerpost/domain/records/imports';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { IconText } from '@/components/base/IconText';
import { Row } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useTimeZone } from '@/hooks/useVillage';
import { ACTION_BADGES } from './actionBadges';

interface ImportRowCardProps {
  listName: ImportListName;
  row: ImportRow;
}

export const ImportRowCard = memo(function ImportRowCard({ listName, row }: ImportRowCardProps) {
  const timeZone = useTimeZone();
  const { row_number: rowNumber, action, record, problems, notes } = row;
  return (
    <Card gap="xs" testID="import-row">
      <Row wrap align="flex-start">
        <Text variant="subheading" style={styles.title}>
          {record.name || record.title || 'No name'}
        </Text>
        <Badge {...ACTION_BADGES[action]} />
      </Row>
      <Text variant="caption">{[`Row ${rowNumber}`, ...describeRecord(record, timeZone)].join(' · ')}</Text>
      {describeChanges(listName, row, timeZone).map((change) => (
        <IconText key={change} icon="pencil-outline" color="info" text={change} />
      ))}
      {problems.map((problem) => (
        <IconText key={problem} icon="alert-circle-outline" color="danger" text={problem} />
      ))}
      {notes.map((note) => (
        <IconText key={note} icon="information-outline" color="warning" text={note} />
      ))}
      {isMissingPin(row) && (
        <IconText icon="map-marker-question-outline" color="warning" text="Hidden until it has a pin." />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: 120 } });
