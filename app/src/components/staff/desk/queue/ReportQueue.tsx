import type { Ref } from 'react';
import { View } from 'react-native';
import { QueueHeader } from './QueueHeader';
import { QueueList, type QueueListProps } from './QueueList';
import type { QueueFilterState } from './useQueueFilter';
import { useReportSelection } from './useReportSelection';

interface ReportQueueProps extends Omit<QueueListProps, 'isFiltered' | 'selection'> {
  filterState: QueueFilterState;
  ref: Ref<View>;
}

export function ReportQueue({ filterState, ref, ...listProps }: ReportQueueProps) {
  const selection = useReportSelection(listProps.query.data ?? []);
  return (
    <View ref={ref} role="region" aria-label="Queue" tabIndex={-1} style={{ flex: 1 }}>
      <QueueHeader filterState={filterState} selection={selection} />
      <QueueList
        // A new filter starts at the top.
        key={JSON.stringify(filterState.filter)}
        {...listProps}
        isFiltered={filterState.isFiltered}
        selection={selection}
      />
    </View>
  );
}
