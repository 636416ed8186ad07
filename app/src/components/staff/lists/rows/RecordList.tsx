import type { ListName } from '@fingerpost/domain/lists/names';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/base/EmptyState';
import { Text } from '@/components/base/Text';
import { getScrollProps } from '@/components/screen/Screen';
import type { QueryState } from '@/hooks/useRouteQuery';
import { spacing } from '@/styles';
import { RecordRow } from './RecordRow';
import { getRelatedTask, RelatedTaskCallout } from './RelatedTaskCallout';
import type { SummaryContext } from './rowSummaries';
import type { RecordFilter } from './useRecordFilter';

interface RecordListProps {
  listName: ListName;
  query: QueryState<unknown>;
  recordFilter: RecordFilter;
  context: SummaryContext;
}

export function RecordList({ listName, query, recordFilter: { groups, matches }, context }: RecordListProps) {
  const relatedTask = getRelatedTask(listName, groups.needsPin?.length ?? 0);
  return (
    <FlatList
      {...getScrollProps([query], 'wide')}
      data={matches}
      windowSize={7}
      renderItem={({ item, index }) => (
        <>
          {index > 0 && item === groups.ended?.[0] && (
            <Text variant="heading" headingLevel={2} style={styles.pastHeading}>
              Past
            </Text>
          )}
          <RecordRow listName={listName} record={item} context={context} />
        </>
      )}
      ListHeaderComponent={relatedTask && <RelatedTaskCallout task={relatedTask} />}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title="Nothing matches that"
          message="Check the spelling, or try fewer words."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ pastHeading: { marginTop: spacing.md, marginBottom: spacing.sm } });
