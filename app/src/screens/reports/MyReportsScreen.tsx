import { reportRoutes } from '@fingerpost/domain/routes/reports';
import { omitMergedOriginals } from '@fingerpost/domain/rules/report-views';
import { FlatList, ScrollView } from 'react-native';
import { Button, IconButton } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { QueryView } from '@/components/base/QueryView';
import { ReportCard } from '@/components/reports/ReportCard';
import { ReportDetails } from '@/components/reports/ReportDetails';
import { getScrollProps, Screen } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { ScreenProps } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

function DetailPane({ id }: { id: string }) {
  const query = useRouteQuery(reportRoutes.get, { id });
  return (
    // Focusable, so that it scrolls by keyboard when it holds no control.
    <ScrollView role="region" aria-label="Selected report" tabIndex={0}>
      <QueryView query={query}>{(report) => <ReportDetails report={report} />}</QueryView>
    </ScrollView>
  );
}

export function MyReportsScreen({ navigation, route }: ScreenProps<'MyReports'>) {
  const { navigateTo } = useNavigate();
  const { isDesk } = useBreakpoints();
  const query = useRouteQuery(reportRoutes.list, {});
  const reports = omitMergedOriginals(query.data ?? []);
  const selectedReport = reports.find(({ id }) => id === route.params?.selected) ?? reports[0];
  const newReportProps = {
    label: 'Report an issue',
    icon: 'plus',
    onPress: () => navigateTo('NewReport'),
  } as const;

  function openReport(id: string): void {
    if (isDesk) navigation.setParams({ selected: id });
    else navigateTo('ReportDetail', { id });
  }

  return (
    <Screen
      title="My reports"
      width="wide"
      queries={[query]}
      isScrollable={!selectedReport}
      actions={
        selectedReport &&
        (isDesk ? (
          <Button {...newReportProps} size="small" />
        ) : (
          <IconButton {...newReportProps} variant="primary" />
        ))
      }
    >
      {selectedReport ? (
        <SplitView
          list={
            <FlatList
              {...getScrollProps([query], 'wide')}
              data={reports}
              renderItem={({ item }) => (
                <ReportCard
                  report={item}
                  isSelected={isDesk && item === selectedReport}
                  onPress={() => openReport(item.id)}
                />
              )}
            />
          }
          detail={<DetailPane key={selectedReport.id} id={selectedReport.id} />}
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
