import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { findNextReport } from '@fingerpost/domain/rules/report-order';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Stack } from '@/components/base/Layout';
import { QueryView } from '@/components/base/QueryView';
import { ReportPhoto } from '@/components/reports/ReportPhoto';
import { getColumnStyle } from '@/components/screen/Screen';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { spacing, useFontScale } from '@/styles';
import { STAFF_POLLING } from '../polling';
import { ReportMedia } from './detail/ReportMedia';
import { ReportPaneHeader } from './detail/ReportPaneHeader';
import { ReportWorkspace } from './detail/ReportWorkspace';
import { ReportMap } from './ReportMap';

/** In a narrower window the open report's map and photo move inside its pane. */
const THREE_PANE_MIN_WIDTH = 1200;

interface DeskPanesProps {
  queue: ReactNode;
  reports: DeskReport[] | undefined;
  order: ReportFilter['order'];
  openReportId: string | undefined;
  onOpenReport(id: string): void;
  onCloseReport(): void;
}

/** The queue, the open report and the map, side by side. */
export function DeskPanes({
  queue,
  reports,
  order,
  openReportId,
  onOpenReport,
  onCloseReport,
}: DeskPanesProps) {
  const fontScale = useFontScale();
  const { width } = useWindowDimensions();
  const hasOpenReport = Boolean(openReportId);
  const hasMapPane = !hasOpenReport || width / fontScale >= THREE_PANE_MIN_WIDTH;
  const detail = useRouteQuery(
    reportDeskRoutes.get,
    { id: openReportId ?? '' },
    { ...STAFF_POLLING, enabled: hasOpenReport },
  );
  // The queue's copy keeps the map in place while the detail loads.
  const openReport = detail.data ?? reports?.find(({ id }) => id === openReportId);

  return (
    <View style={[getColumnStyle('wide'), styles.panes]}>
      <View style={styles.queuePane}>{queue}</View>
      {hasOpenReport && (
        <View key={openReportId} role="region" aria-label="Open report" style={styles.fill}>
          {openReport && (
            <ReportPaneHeader
              report={openReport}
              nextReport={findNextReport(reports ?? [], openReport, order)}
              onOpenReport={onOpenReport}
              onClose={onCloseReport}
            />
          )}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.reportContent}>
            <QueryView query={detail}>
              {(report) => (
                <ReportWorkspace
                  report={report}
                  media={!hasMapPane && <ReportMedia report={report} />}
                  onOpenReport={onOpenReport}
                />
              )}
            </QueryView>
          </ScrollView>
        </View>
      )}
      {hasMapPane && (
        <Stack gap="sm" style={[styles.mapPane, hasOpenReport ? styles.narrowMapPane : styles.fill]}>
          <ReportMap
            // Remounts when its pane changes width, so that it frames its pins at the new size.
            key={String(hasOpenReport)}
            reports={reports}
            openReport={openReport}
            onOpenReport={onOpenReport}
            style={styles.fill}
          />
          {!!openReport?.photo_path && <ReportPhoto reportId={openReport.id} />}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', paddingTop: spacing.xs },
  // The queue brings its own side padding, which holds its scroll bar.
  queuePane: { width: 350, marginLeft: -spacing.md },
  fill: { flex: 1 },
  reportContent: { gap: spacing.sm, paddingTop: 2, paddingBottom: spacing.md },
  mapPane: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  narrowMapPane: { width: 280, marginLeft: spacing.md },
});
