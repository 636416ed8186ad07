import { reportRoutes } from '@fingerpost/domain/routes/reports';
import { QueryView } from '@/components/base/QueryView';
import { ReportDetails } from '@/components/reports/ReportDetails';
import { Screen } from '@/components/screen/Screen';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { ScreenProps } from '@/navigation/screenTable';

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>) {
  const query = useRouteQuery(reportRoutes.get, { id: route.params.id });
  return (
    <Screen title={query.data ? `Report ${query.data.reference}` : 'Report'} queries={[query]}>
      <QueryView query={query}>{(report) => <ReportDetails key={report.id} report={report} />}</QueryView>
    </Screen>
  );
}
