import type { DeskReportDetail, RelatedReport } from '@fingerpost/domain/records/report-desk';
import { REPORT_STATUS_LABELS } from '@fingerpost/domain/records/reports';
import { formatDistance, getDistanceMeters } from '@fingerpost/domain/rules/geography';
import { Card } from '@/components/base/Card';
import type { IconName } from '@/components/base/Icon';
import { ListRow } from '@/components/base/ListRow';

const RELATIONS: Record<RelatedReport['relation'], { label: string; icon: IconName }> = {
  original: { label: 'Duplicate of', icon: 'call-merge' },
  duplicate: { label: 'Also reported as', icon: 'call-merge' },
  previous: { label: 'Follows up', icon: 'replay' },
  follow_up: { label: 'Reported again as', icon: 'replay' },
};

export function RelatedReports({
  report,
  onOpenReport,
}: {
  report: DeskReportDetail;
  onOpenReport(id: string): void;
}) {
  if (report.related_reports.length + report.nearby_reports.length === 0) return null;
  return (
    <Card gap="sm">
      {report.related_reports.map(({ id, reference, status, relation }) => (
        <ListRow
          key={id}
          icon={RELATIONS[relation].icon}
          title={`${RELATIONS[relation].label} ${reference}`}
          subtitle={REPORT_STATUS_LABELS[status]}
          onPress={() => onOpenReport(id)}
        />
      ))}
      {report.nearby_reports.map((nearbyReport) => (
        <ListRow
          key={nearbyReport.id}
          icon="map-marker-radius-outline"
          tone="info"
          title={`${nearbyReport.reference} may be the same issue`}
          subtitle={`Same category, ${formatDistance(getDistanceMeters(report, nearbyReport))} away`}
          onPress={() => onOpenReport(nearbyReport.id)}
        />
      ))}
    </Card>
  );
}
