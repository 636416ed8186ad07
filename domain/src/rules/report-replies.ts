import type { ReplyTemplate } from '../records/report-desk';
import { type IssueReport, REPORT_STATUSES, type ReportStatus } from '../records/reports';
import { canChangeStatus, checkStatusChange } from './report-status';

/** Returns the statuses that would advance at least one of `reports` and that none of them refuses. */
export function listOfferedStatuses(reports: IssueReport[]): ReportStatus[] {
  return REPORT_STATUSES.filter(
    (status) =>
      reports.some((report) => canChangeStatus(report.status, status)) &&
      reports.every((report) => checkStatusChange(report, status) === null),
  );
}

/** Replaces an unedited template that ends `reply`, and otherwise appends, so that typed text is kept. */
export function insertTemplate(
  reply: string,
  template: ReplyTemplate,
  allTemplates: ReplyTemplate[],
): string {
  const replacedLength = Math.max(
    0,
    ...allTemplates.filter(({ body }) => `\n${reply}`.endsWith(`\n${body}`)).map(({ body }) => body.length),
  );
  const typedText = reply.slice(0, reply.length - replacedLength).trim();
  return typedText ? `${typedText}\n\n${template.body}` : template.body;
}
