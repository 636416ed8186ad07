import type { DeskReportDetail, ReportSummary } from '@fingerpost/domain/records/report-desk';
import { reportActionRoutes } from '@fingerpost/domain/routes/report-actions';
import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { formatDistance, getDistanceMeters, sortByDistance } from '@fingerpost/domain/rules/geography';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Dialog } from '@/components/base/Dialog';
import { QueryView } from '@/components/base/QueryView';
import { Text } from '@/components/base/Text';
import { Checkbox } from '@/components/form/Checkbox';
import { SearchField } from '@/components/form/SearchField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { showToast } from '@/lib/toasts';
import { formatReportTitle } from '../deskLabels';

const MAX_CANDIDATE_COUNT = 5;

function selectCandidates(reports: ReportSummary[], duplicate: ReportSummary): ReportSummary[] {
  const reportsById = new Map(reports.map((report) => [report.id, report]));
  reportsById.delete(duplicate.id);
  return sortByDistance([...reportsById.values()], duplicate).slice(0, MAX_CANDIDATE_COUNT);
}

export function DuplicateDialog({ report, onClose }: { report: DeskReportDetail; onClose(): void }) {
  const [searchText, setSearchText] = useState('');
  const [original, setOriginal] = useState<ReportSummary | null>(null);
  const q = useDebouncedValue(searchText.trim());
  const openReports = useRouteQuery(
    reportDeskRoutes.list,
    { query: { status: 'open', ...(q ? { q } : { category: report.category }) } },
    { placeholderData: keepPreviousData },
  );
  const markDuplicate = useRouteMutation(reportActionRoutes.markDuplicate, {
    onSuccess() {
      onClose();
      showToast(`${report.reference} is now a duplicate of ${original?.reference}.`);
    },
  });
  const candidates = selectCandidates(
    [...(q ? [] : report.nearby_reports), ...(openReports.data?.items ?? [])],
    report,
  );

  return (
    <Dialog
      title={`${report.reference} is a duplicate of`}
      onClose={onClose}
      actions={
        <Button
          label={original ? `Merge into ${original.reference}` : 'Merge'}
          disabled={!original}
          isBusy={markDuplicate.isPending}
          onPress={() =>
            original && markDuplicate.mutate({ id: report.id, body: { original_id: original.id } })
          }
          style={{ flexGrow: 1 }}
        />
      }
    >
      <Text color="mutedText">
        Its reporter will hear of the original’s progress, but not who sent it or what they wrote.
      </Text>
      {markDuplicate.error && <Callout role="alert" tone="danger" message={markDuplicate.error.message} />}
      <SearchField label="Search open reports" value={searchText} onChangeText={setSearchText} />
      <QueryView query={openReports}>
        {() =>
          candidates.length === 0 ? (
            <Text color="mutedText">No other open report matches. Search by reference or words.</Text>
          ) : (
            <View role="radiogroup" aria-label="Original report">
              {candidates.map((candidate) => (
                <Checkbox
                  key={candidate.id}
                  role="radio"
                  label={`${formatReportTitle(candidate)} · ${formatDistance(getDistanceMeters(report, candidate))} away`}
                  description={candidate.description}
                  isChecked={candidate.id === original?.id}
                  onChange={() => setOriginal(candidate)}
                />
              ))}
            </View>
          )
        }
      </QueryView>
    </Dialog>
  );
}
