import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import type { Ref } from 'react';
import { FlatList, StyleSheet, type View } from 'react-native';
import { EmptyState } from '@/components/base/EmptyState';
import { LoadMoreFooter } from '@/components/base/LoadMoreFooter';
import { QueryView } from '@/components/base/QueryView';
import { getScrollProps } from '@/components/screen/Screen';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { QueueHeader } from './QueueHeader';
import { QueueRow } from './QueueRow';
import type { QueueFilterState } from './useQueueFilter';
import { useReportSelection } from './useReportSelection';

interface ReportQueueProps {
  query: PagedQuery<DeskReport>;
  filterState: QueueFilterState;
  openReportId?: string;
  openRowRef: Ref<View>;
  onOpenReport(id: string): void;
}

export function ReportQueue({
  query,
  filterState,
  openReportId,
  openRowRef,
  onOpenReport,
}: ReportQueueProps) {
  const selection = useReportSelection(query.data ?? []);
  const scrollProps = getScrollProps([query], 'wide');
  const emptyState = filterState.isFiltered ? (
    <EmptyState icon="magnify" title="No reports match" message="Try other words, or clear the filters." />
  ) : (
    <EmptyState
      icon="check-all"
      title="No open reports"
      message="New ones appear here as residents send them."
    />
  );

  return (
    <>
      <QueueHeader filterState={filterState} selection={selection} />
      <FlatList
        // A new filter starts at the top.
        key={JSON.stringify(filterState.filter)}
        {...scrollProps}
        testID="report-queue"
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.content]}
        data={query.data}
        renderItem={({ item }) => (
          <QueueRow
            report={item}
            isOpen={item.id === openReportId}
            isChecked={selection.selectedReports.includes(item)}
            buttonRef={item.id === openReportId ? openRowRef : undefined}
            onOpen={onOpenReport}
            onToggle={selection.toggleReport}
          />
        )}
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
        ListFooterComponent={<LoadMoreFooter query={query} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 2 } });
