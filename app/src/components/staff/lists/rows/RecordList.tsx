import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import type { ListName } from '@fingerpost/domain/lists/names';
import type { ListingContext } from '@fingerpost/domain/rules/hidden-reason';
import { formatCount } from '@fingerpost/domain/text';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/base/EmptyState';
import { Stack } from '@/components/base/Layout';
import { StatusText } from '@/components/base/StatusText';
import { Text } from '@/components/base/Text';
import { ScreenList } from '@/components/list/ScreenList';
import type { QueryState } from '@/hooks/useRouteQuery';
import { spacing } from '@/styles';
import { buildPinTask, type Task, TaskCallout } from '../../TaskCallout';
import { RecordRow } from './RecordRow';
import type { RecordFilter } from './useRecordFilter';
import { VisibilityChips } from './VisibilityChips';

const RELATED_TASKS: Partial<Record<ListName, Task>> = {
  'car-parks': { title: 'Entering a count?', buttonLabel: 'Parking counts', target: ['StaffParking'] },
  grounds: { title: 'Closing several?', buttonLabel: 'Ground status', target: ['StaffGrounds'] },
  'collection-dates': {
    title: 'Adding a weekly run?',
    buttonLabel: 'Set up dates',
    target: ['StaffCollectionDates'],
  },
};

interface RecordListProps {
  listName: ListName;
  query: QueryState<unknown>;
  recordFilter: RecordFilter;
  context: ListingContext;
}

export function RecordList({ listName, query, recordFilter, context }: RecordListProps) {
  const { groups, matches } = recordFilter;
  const relatedTask = groups.needsPin ? buildPinTask(groups.needsPin.length) : RELATED_TASKS[listName];
  return (
    <ScreenList
      width="wide"
      queries={[query]}
      searchKey={recordFilter.query}
      items={matches}
      getKey={({ id }) => id}
      renderItem={(item, index) => (
        <>
          {index > 0 && item === groups.ended?.[0] && (
            <Text variant="heading" headingLevel={2} style={styles.pastHeading}>
              Past
            </Text>
          )}
          <RecordRow listName={listName} record={item} context={context} />
        </>
      )}
      header={
        <Stack gap="sm">
          <VisibilityChips recordFilter={recordFilter} />
          {recordFilter.query !== '' ? (
            <StatusText text={formatCount(matches.length, 'match', 'matches')} />
          ) : (
            relatedTask && <TaskCallout {...relatedTask} />
          )}
        </Stack>
      }
      placeholder={
        <EmptyState
          icon="magnify"
          title={`No ${LIST_DESCRIPTIONS[listName].title.toLowerCase()} match`}
          message="Check the spelling, or try fewer words."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ pastHeading: { marginTop: spacing.md, marginBottom: spacing.sm } });
