import { reportRoutes } from '@fingerpost/domain/routes/reports';
import { omitMergedOriginals } from '@fingerpost/domain/rules/report-views';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { QueryView } from '@/components/base/QueryView';
import { ScreenList } from '@/components/list/ScreenList';
import { ReportCard } from '@/components/reports/ReportCard';
import { ReportDetails } from '@/components/reports/ReportDetails';
import { DetailPane } from '@/components/screen/DetailPane';
import { HeaderButton } from '@/components/screen/HeaderButton';
import { Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { useNavigate } from '@/hooks/useNavigate';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { ScreenProps } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

function SelectedReport({ id }: { id: string }) {
  const query = useRouteQuery(reportRoutes.get, { id });
  return <QueryView query={query}>{(report) => <ReportDetails report={report} />}</QueryView>;
}

export function MyReportsScreen({ route }: ScreenProps<'MyReports'>) {
  const { navigateTo } = useNavigate();
  const { isDesk } = useBreakpoints();
  const openReport = useOpenRecord('ReportDetail');
  const query = useRouteQuery(reportRoutes.list, {});
  const reports = omitMergedOriginals(query.data ?? []);
  const selectedReport = reports.find(({ id }) => id === route.params?.selected) ?? reports[0];
  const newReportProps = {
    label: 'Report an issue',
    icon: 'plus',
    onPress: () => navigateTo('NewReport'),
  } as const;

  return (
    <Screen
      title="My reports"
      width="wide"
      queries={[query]}
      isScrollable={!selectedReport}
      actions={selectedReport && <HeaderButton {...newReportProps} />}
    >
      {selectedReport ? (
        <SplitView
          list={
            <ScreenList
              width="wide"
              queries={[query]}
              items={reports}
              getKey={({ id }) => id}
              renderItem={(item) => (
                <ReportCard
                  report={item}
                  isSelected={isDesk && item === selectedReport}
                  onPress={() => openReport(item.id)}
                />
              )}
            />
          }
          detail={
            <DetailPane
              key={selectedReport.id}
              label="Selected report"
              shouldTakeFocus={selectedReport.id === route.params?.selected}
            >
              <SelectedReport id={selectedReport.id} />
            </DetailPane>
          }
        />
      ) : (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="clipboard-text-outline"
              title="No reports yet"
              message="Seen a pothole, graffiti or a broken light? Tell the council, then follow its progress here."
            >
              <Button {...newReportProps} />
            </EmptyState>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
