import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListPlaceholder } from '@/components/base/ListPlaceholder';
import { LoadMoreFooter } from '@/components/base/LoadMoreFooter';
import { ScreenList } from '@/components/list/ScreenList';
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

const ROW_COUNT_AFTER_OPEN_ROW = 10;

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
  const openRowIndex = query.data?.findIndex(({ id }) => id === openReportId) ?? -1;

  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <ScreenList
        width="wide"
        queries={[query]}
        // The open row must exist before it can be scrolled to.
        minRenderCount={openRowIndex + 1 + ROW_COUNT_AFTER_OPEN_ROW}
        ref={listRef}
        onScroll={handleScroll}
        testID="report-queue"
        contentStyle={styles.content}
        items={query.data}
        getKey={({ id }) => id}
        renderItem={(item) => (
          <QueueRow
            report={item}
            isOpen={item.id === openReportId}
            isChecked={selection.selectedReports.includes(item)}
            buttonRef={item.id === openReportId ? openRowRef : undefined}
            onOpen={onOpenReport}
            onToggle={selection.toggleReport}
          />
        )}
        placeholder={<ListPlaceholder query={query} {...(isFiltered ? NO_MATCHES : NO_REPORTS)} />}
        footer={<LoadMoreFooter query={query} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 }, content: { paddingTop: 2 } });
