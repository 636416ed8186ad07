import type { ResidentReport } from '@fingerpost/domain/records/reports';
import { reportRoutes } from '@fingerpost/domain/routes/reports';
import { QueryView } from '@/components/base/QueryView';
import { ReportForm } from '@/components/reports/form/ReportForm';
import type { ReportValues } from '@/components/reports/form/reportValues';
import { Screen } from '@/components/screen/Screen';
import { useDraft } from '@/hooks/useDraft';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import type { ScreenProps } from '@/navigation/screenTable';

function DraftLoader({ previousReport }: { previousReport?: ResidentReport }) {
  // A follow-up has its own draft, so that it does not replace an unsent report.
  const draftName = previousReport ? `report-${previousReport.id}` : 'report';
  const draft = useDraft<ReportValues>(draftName);
  // Discarding a draft reloads its query, which remounts the form.
  const formKey = `${draftName}:${draft.query.dataUpdatedAt}`;
  return (
    <QueryView query={draft.query}>
      {() => <ReportForm key={formKey} draftName={draftName} draft={draft} previousReport={previousReport} />}
    </QueryView>
  );
}

export function NewReportScreen({ route }: ScreenProps<'NewReport'>) {
  const previousId = route.params?.previous ?? '';
  const previousQuery = useRouteQuery(reportRoutes.get, { id: previousId }, { enabled: previousId !== '' });
  return (
    <Screen title="Report an issue" width="wide">
      {previousId ? (
        <QueryView query={previousQuery}>{(report) => <DraftLoader previousReport={report} />}</QueryView>
      ) : (
        <DraftLoader />
      )}
    </Screen>
  );
}
