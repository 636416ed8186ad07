import {
  type IssueReport,
  REPORT_STATUS_LABELS,
  REPORT_STATUSES,
  type ReportStatus,
} from '../records/reports';
import type { Refusal } from './refusal';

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

/** The report's current status is accepted, for a reply alone. */
export function checkStatusChange(report: ReportState, status: ReportStatus): Refusal | null {
  if (status === report.status || canChangeStatus(report.status, status)) return null;
  const reason = isOpenStatus(report.status) ? 'and a status cannot move back' : 'which is final';
  return {
    code: 'invalid_transition',
    message: `${describeStatus(report)}, ${reason}. Nothing was changed.`,
  };
}

export function checkDuplicate(report: ReportState, original: ReportState): Refusal | null {
  const code = 'invalid_duplicate';
  if (report.id === original.id)
    return { code, message: 'A report cannot be a duplicate of itself or of its own duplicate.' };
  const closedReport = [report, original].find(({ status }) => !isOpenStatus(status));
  if (!closedReport) return null;
  return { code, message: `${describeStatus(closedReport)}. Only open reports can be merged.` };
}
