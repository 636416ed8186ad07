import type { ManagedReport } from '@fingerpost/domain/records/reports';
import { toReporterView } from '@fingerpost/domain/rules/report-views';
import type { ReportRow } from '../../db/entities/reports';
import type { Transaction } from '../../db/executor';
import { recordActivity } from '../../db/queries/activity';

export function toManagedReport(report: ReportRow): ManagedReport {
  const { caller_name, caller_phone, assignee_id } = report;
  return { ...toReporterView(report), caller_name, caller_phone, assignee_id };
}

/** `buildSummary` receives only the reference, which keeps residents' details out of the log. */
export function recordReportActivity(
  transaction: Transaction,
  reports: ReportRow[],
  buildSummary: (reference: string) => string,
): Promise<void> {
  return recordActivity(
    transaction,
    reports.map(({ id, reference }) => ({
      subject_type: 'reports',
      subject_id: id,
      summary: buildSummary(reference),
    })),
  );
}
