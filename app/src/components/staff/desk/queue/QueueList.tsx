import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import type { RefObject } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { LoadMoreFooter } from '@/components/base/LoadMoreFooter';
import { getScrollProps } from '@/components/screen/Screen';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { QueueRow } from './QueueRow';
import { useOpenRowScrolling } from './useOpenRowScrolling';
import type { ReportSelection } from './useReportSelection';

export interface QueueListProps {
  query: PagedQuery<DeskReport>;
  isFiltered: boolean;
  selection: ReportSelection;
  openReportId?: string;
  openRowRef: RefObject<View | null>;
  onOpenReport(id: string): void;
}

const NO_MATCHES = {
  icon: 'magnify',
  title: 'No reports match',
  message: 'Try other words, or clear the filters.',
} as const;
const NO_REPORTS = {
  icon: 'check-all',
  title: 'No open reports',
  message: 'New ones appear here as residents send them.',
} as const;

export function QueueList({
  query,
  isFiltered,
  selection,
  openReportId,
  openRowRef,
  onOpenReport,
}: QueueListProps) {
  const { viewportRef, listRef, handleScroll } = useOpenRowScrolling(openRowRef, openReportId);
  const scrollProps = getScrollProps([query], 'wide');

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <FlatList
        {...scrollProps}
        ref={listRef}
        onScroll={handleScroll}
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
        ListEmptyComponent={<ListPlaceholder query={query} {...(isFiltered ? NO_MATCHES : NO_REPORTS)} />}
        ListFooterComponent={<LoadMoreFooter query={query} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 }, content: { paddingTop: 2 } });
