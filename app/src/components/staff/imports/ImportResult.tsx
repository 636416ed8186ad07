import { describeOutcome, formatRecordCount, isMissingPin } from '@fingerpost/domain/imports/summary';
import type { ImportListName, ImportRow } from '@fingerpost/domain/records/imports';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Card } from '@/components/base/Card';
import { EmptyState } from '@/components/base/EmptyState';
import { Row, Stack } from '@/components/base/Layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNavigate } from '@/hooks/useNavigate';
import { useBreakpoints } from '@/styles';
import { ImportRowList } from './ImportRowList';

interface ImportResultProps {
  listName: ImportListName;
  rows: ImportRow[];
  onChooseFile(): void;
}

export function ImportResult({ listName, rows, onChooseFile }: ImportResultProps) {
  const { navigateTo, replaceWith } = useNavigate();
  const missingPinCount = rows.filter(isMissingPin).length;
  const hasMissingPins = missingPinCount > 0;
  const { isPhone } = useBreakpoints();
  const ButtonGroup = isPhone ? Stack : Row;
  const outcome = `${describeOutcome(rows)}.`;
  useAnnouncement(outcome);

  const summary = (
    <Card>
      <View role="alert" aria-live="polite">
        <EmptyState icon="check-bold" title="Import finished" message={outcome} />
      </View>
      {hasMissingPins && (
        <Callout
          tone="warning"
          icon="map-marker-question-outline"
          message={`${formatRecordCount(listName, missingPinCount)} will stay hidden until placed on the map.`}
          style={styles.pinNotice}
        />
      )}
      <ButtonGroup gap="sm" justify="center">
        {hasMissingPins && (
          <Button
            label="Place pins"
            icon="map-marker-plus-outline"
            onPress={() => navigateTo('StaffNeedsPin')}
          />
        )}
        <Button
          label={`See the ${listName}`}
          variant={hasMissingPins ? 'secondary' : 'primary'}
          onPress={() => replaceWith('StaffList', { list: listName })}
        />
        <Button label="Import another file" variant="quiet" onPress={onChooseFile} />
      </ButtonGroup>
    </Card>
  );
  return <ImportRowList title="What each row did" listName={listName} rows={rows} header={summary} />;
}

const styles = StyleSheet.create({ pinNotice: { alignSelf: 'center', width: '100%', maxWidth: 480 } });
