import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { Screen } from '@/components/screen/Screen';
import { DeskPanes } from '@/components/staff/desk/DeskPanes';
import { QueueToolbar } from '@/components/staff/desk/queue/QueueToolbar';
import { ReportQueue } from '@/components/staff/desk/queue/ReportQueue';
import { useQueueFilter } from '@/components/staff/desk/queue/useQueueFilter';
import { ExportButton } from '@/components/staff/ExportButton';
import { STAFF_POLLING } from '@/components/staff/polling';
import { StaffHeaderButton } from '@/components/staff/StaffHeaderButton';
import { moveFocusTo } from '@/device/focus';
import { useNavigate } from '@/hooks/useNavigate';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

export function StaffReportsScreen({ route, navigation }: ScreenProps<'StaffReports'>) {
  const { isDesk } = useBreakpoints();
  const isFocused = useIsFocused();
  const { navigateTo } = useNavigate();
  const filterState = useQueueFilter({ route, navigation });
  const reports = usePagedQuery(reportDeskRoutes.list, { query: filterState.filter }, STAFF_POLLING);
  const openReportId = route.params?.report;
  const queueRef = useRef<View>(null);
  const openRowRef = useRef<View>(null);
  const openReport = useCallback((id: string) => navigation.setParams({ report: id }), [navigation]);

  function closeReport(): void {
    // A report that no longer matches the filter has no row to return to.
    const focusTarget = openRowRef.current ?? queueRef.current;
    if (focusTarget) moveFocusTo(focusTarget);
    navigation.setParams({ report: undefined });
  }

  // Below desk width the open report gets its own screen, so that Back returns to the queue.
  useEffect(() => {
    if (isDesk || !isFocused || !openReportId) return;
    navigation.setParams({ report: undefined });
    navigateTo('StaffReport', { id: openReportId });
  }, [isDesk, isFocused, openReportId, navigation, navigateTo]);

  const queue = (
    <ReportQueue
      ref={queueRef}
      query={reports}
      filterState={filterState}
      openReportId={openReportId}
      openRowRef={openRowRef}
      onOpenReport={openReport}
    />
  );

  return (
    <Screen
      title="Reports"
      appearance="staff"
      width="wide"
      isScrollable={false}
      queries={[reports]}
      toolbar={<QueueToolbar {...filterState} />}
      actions={
        <>
          <StaffHeaderButton
            label="Lodge a report"
            icon="phone-plus"
            onPress={() => navigateTo('StaffLodgeReport')}
          />
          <ExportButton route={reportDeskRoutes.exportCsv} input={{ query: filterState.filter }} />
        </>
      }
    >
      {isDesk ? (
        <DeskPanes
          queue={queue}
          reports={reports.data}
          order={filterState.filter.order}
          openReportId={openReportId}
          onOpenReport={openReport}
          onCloseReport={closeReport}
        />
      ) : (
        queue
      )}
    </Screen>
  );
}
