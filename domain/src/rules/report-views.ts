import type { IssueReport, RedactedReport, ReportEvent, ResidentReport } from '../records/reports';

// Each view lists the fields that it keeps, so a new column stays private until it is added here.

/** Omits the landmark too, since the reporter wrote it and it may be their home address. */
export function redactReport(report: RedactedReport): RedactedReport {
  const { id, reference, category, status, lat, lng, created_at } = report;
  return { id, reference, category, status, lat, lng, created_at };
}

/** Keeps the status changes, without staff's replies to the reporter. */
export function redactHistory(history: ReportEvent[]): ReportEvent[] {
  return history
    .filter((event, index) => event.status !== history[index - 1]?.status)
    .map(({ id, report_id, status, at }) => ({ id, report_id, status, at, note: null }));
}

export function toReporterView(report: IssueReport): IssueReport {
  return {
    ...redactReport(report),
    user_id: report.user_id,
    description: report.description,
    landmark: report.landmark,
    photo_path: report.photo_path,
    staff_reply: report.staff_reply,
    previous_report_id: report.previous_report_id,
    duplicate_of_id: report.duplicate_of_id,
    updated_at: report.updated_at,
    closed_at: report.closed_at,
  };
}

export function isFullReport(report: ResidentReport): report is IssueReport {
  return 'description' in report;
}

/** Drops each followed report that one of the resident's own duplicates already mirrors. */
export function omitMergedOriginals(reports: ResidentReport[]): ResidentReport[] {
  const originalIds = new Set(reports.filter(isFullReport).map((report) => report.duplicate_of_id));
  return reports.filter((report) => isFullReport(report) || !originalIds.has(report.id));
}
