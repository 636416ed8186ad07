import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { formatReportTitle } from '@/components/staff/desk/deskLabels';
import { ReportMedia } from '@/components/staff/desk/detail/ReportMedia';
import { ReportWorkspace } from '@/components/staff/desk/detail/ReportWorkspace';
import { STAFF_POLLING } from '@/components/staff/polling';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { ScreenProps } from '@/navigation/screenTable';

export function StaffReportScreen({ route, navigation }: ScreenProps<'StaffReport'>) {
  const detail = useRouteQuery(reportDeskRoutes.get, { id: route.params.id }, STAFF_POLLING);
  return (
    <Screen
      title={detail.data ? formatReportTitle(detail.data) : 'Report'}
      appearance="staff"
      queries={[detail]}
    >
      <QueryView query={detail}>
        {(report) => (
          <ReportWorkspace
            key={report.id}
            report={report}
            media={<ReportMedia report={report} />}
            onOpenReport={(id) => navigation.push('StaffReport', { id })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
