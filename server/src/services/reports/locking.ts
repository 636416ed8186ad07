import type { ReportRow } from '../../db/entities/reports';
import type { Transaction } from '../../db/executor';
import { lockReports } from '../../db/queries/report-changes';
import { createNotFoundError } from '../../errors';

export async function lockReport(transaction: Transaction, id: string): Promise<ReportRow> {
  const [report] = await lockReports(transaction, [id]);
  if (!report) throw createNotFoundError('report');
  return report;
}

/** Returns the report, or its original if it is a duplicate. */
export async function lockOriginalReport(transaction: Transaction, id: string): Promise<ReportRow> {
  const report = await lockReport(transaction, id);
  return report.duplicate_of_id ? lockReport(transaction, report.duplicate_of_id) : report;
}
