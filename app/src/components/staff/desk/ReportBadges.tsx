import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { isOverdue } from '@fingerpost/domain/rules/report-targets';
import { Badge } from '@/components/base/Badge';
import { REPORT_STATUS_BADGES } from '@/components/reports/reportAppearance';
import { useVillageTime } from '@/hooks/useVillage';

/** For use in a wrapping `Row`. */
export function ReportBadges({ report }: { report: DeskReport }) {
  const { now } = useVillageTime();
  return (
    <>
      <Badge {...REPORT_STATUS_BADGES[report.status]} />
      {isOverdue(report, now) && <Badge label="Overdue" icon="clock-alert" tone="danger" />}
      {report.duplicate_of_id !== null && <Badge label="Duplicate" icon="call-merge" tone="neutral" />}
      {report.previous_report_id !== null && <Badge label="Still not fixed" icon="replay" tone="orange" />}
      {report.follower_count > 0 && (
        <Badge label={`${report.follower_count} following`} icon="bell" tone="teal" />
      )}
    </>
  );
}
