import {
  type IssueReport,
  REPORT_STATUS_LABELS,
  REPORT_STATUSES,
  type ReportStatus,
} from '../records/reports';

type ReportState = Pick<IssueReport, 'id' | 'reference' | 'status'>;

/** Resolved and rejected are final. */
export function isOpenStatus(status: ReportStatus): boolean {
  return status !== 'resolved' && status !== 'rejected';
}

/** A status only moves forward, and may skip steps. */
export function getNextStatuses(status: ReportStatus): ReportStatus[] {
  return isOpenStatus(status) ? REPORT_STATUSES.slice(REPORT_STATUSES.indexOf(status) + 1) : [];
}

export function canChangeStatus(from: ReportStatus, to: ReportStatus): boolean {
  return getNextStatuses(from).includes(to);
}

function describeStatus({ reference, status }: ReportState): string {
  return `${reference} is already ${REPORT_STATUS_LABELS[status].toLowerCase()}`;
}

/** Returns why `report` cannot take `status`, or null. Its current status is accepted, for a reply alone. */
export function getStatusRefusal(report: ReportState, status: ReportStatus): string | null {
  if (status === report.status || canChangeStatus(report.status, status)) return null;
  return isOpenStatus(report.status)
    ? `${describeStatus(report)}, and a status cannot move back.`
    : `${describeStatus(report)}, which is final.`;
}

/** Returns why `report` cannot become a duplicate of `original`, or null. */
export function getDuplicateRefusal(report: ReportState, original: ReportState): string | null {
  if (report.id === original.id) return 'A report cannot be a duplicate of itself or of its own duplicate.';
  const closedReport = [report, original].find(({ status }) => !isOpenStatus(status));
  return closedReport ? `${describeStatus(closedReport)}. Only open reports can be merged.` : null;
}
