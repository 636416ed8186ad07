import type { Profile } from '@fingerpost/domain/records/account';
import type { ManagedReport } from '@fingerpost/domain/records/reports';
import type { ReportUpdate } from '@fingerpost/domain/routes/report-actions';
import { checkStatusChange } from '@fingerpost/domain/rules/report-status';
import type { ReportRow } from '../../db/entities/reports';
import type { Transaction } from '../../db/executor';
import { findProfile } from '../../db/queries/profiles';
import { lockReports, updateAssignee } from '../../db/queries/report-changes';
import { assertAllowed, createNotFoundError, createValidationError } from '../../errors';
import type { ServiceContext } from '../context';
import { lockReport } from './locking';
import { changeStatuses, sendReplies } from './progress';
import { recordReportActivity, toManagedReport } from './staff-records';

async function assignReports(
  transaction: Transaction,
  reports: ReportRow[],
  assigneeId: string | null,
): Promise<void> {
  if (assigneeId && (await findProfile(transaction, assigneeId))?.role !== 'staff')
    throw createValidationError({ assignee_id: 'Choose a current staff member.' });
  const changedReports = reports.filter((report) => report.assignee_id !== assigneeId);
  await updateAssignee(
    transaction,
    changedReports.map(({ id }) => id),
    assigneeId,
  );
  // The log outlives accounts, so it does not hold the assignee's address.
  const verb = assigneeId ? 'Assigned' : 'Unassigned';
  await recordReportActivity(transaction, changedReports, (reference) => `${verb} ${reference}`);
}

async function applyUpdate(
  transaction: Transaction,
  reports: ReportRow[],
  { status, note = null, assignee_id }: ReportUpdate,
): Promise<void> {
  for (const report of reports) assertAllowed(checkStatusChange(report, status ?? report.status));

  const hasNewStatus = (report: ReportRow) => status !== undefined && status !== report.status;
  if (note)
    await sendReplies(
      transaction,
      reports.filter((report) => !hasNewStatus(report)),
      note,
    );
  if (status) await changeStatuses(transaction, reports.filter(hasNewStatus), status, note);
  if (assignee_id !== undefined) await assignReports(transaction, reports, assignee_id);
}

export function updateReport(
  { database }: ServiceContext,
  actor: Profile,
  id: string,
  update: ReportUpdate,
): Promise<ManagedReport> {
  return database.runTransaction(actor, async (transaction) => {
    await applyUpdate(transaction, [await lockReport(transaction, id)], update);
    return toManagedReport(await lockReport(transaction, id));
  });
}

/** Updates all of the reports or none. */
export function updateReports(
  { database }: ServiceContext,
  actor: Profile,
  ids: string[],
  update: ReportUpdate,
): Promise<ManagedReport[]> {
  return database.runTransaction(actor, async (transaction) => {
    const reports = await lockReports(transaction, ids);
    if (reports.length < new Set(ids).size) throw createNotFoundError('report');
    await applyUpdate(transaction, reports, update);
    return (await lockReports(transaction, ids)).map(toManagedReport);
  });
}
