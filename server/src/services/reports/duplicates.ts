import type { Profile } from '@fingerpost/domain/records/account';
import type { ManagedReport } from '@fingerpost/domain/records/reports';
import { canChangeStatus, checkDuplicate, isOpenStatus } from '@fingerpost/domain/rules/report-status';
import type { ReportRow } from '../../db/entities/reports';
import type { Transaction } from '../../db/executor';
import { updateOriginal } from '../../db/queries/report-changes';
import { deleteFollower, moveFollowers } from '../../db/queries/report-followers';
import { assertAllowed, ServiceError } from '../../errors';
import type { ServiceContext } from '../context';
import { lockOriginalReport, lockReport } from './locking';
import { advanceDuplicates, recordProgress } from './progress';
import { recordReportActivity, toManagedReport } from './staff-records';

async function unfollowOriginal(
  transaction: Transaction,
  { duplicate_of_id, user_id }: ReportRow,
): Promise<void> {
  if (duplicate_of_id && user_id) await deleteFollower(transaction, duplicate_of_id, user_id);
}

/** Merges report `id` into `originalId`, or into that report's own original. */
export function markDuplicate(
  { database }: ServiceContext,
  actor: Profile,
  id: string,
  originalId: string,
): Promise<ManagedReport> {
  return database.runTransaction(actor, async (transaction) => {
    const report = await lockReport(transaction, id);
    const original = await lockOriginalReport(transaction, originalId);
    if (report.duplicate_of_id === original.id) return toManagedReport(report);
    assertAllowed(checkDuplicate(report, original));

    await unfollowOriginal(transaction, report);
    await updateOriginal(transaction, id, original.id);
    await moveFollowers(transaction, report, original);
    await recordProgress(transaction, [report], {
      status: canChangeStatus(report.status, original.status) ? original.status : report.status,
      note: `This issue was also reported as ${original.reference}. We have linked the two and will keep you posted.`,
    });
    // The report's former duplicates now belong to `original` too.
    await advanceDuplicates(transaction, [original.id], original.status);
    await recordReportActivity(
      transaction,
      [report],
      (reference) => `Marked ${reference} as a duplicate of ${original.reference}`,
    );
    return toManagedReport(await lockReport(transaction, id));
  });
}

export function unmarkDuplicate(
  { database }: ServiceContext,
  actor: Profile,
  id: string,
): Promise<ManagedReport> {
  return database.runTransaction(actor, async (transaction) => {
    const report = await lockReport(transaction, id);
    if (!report.duplicate_of_id) return toManagedReport(report);
    if (!isOpenStatus(report.status))
      throw new ServiceError('conflict', 'report_closed', 'A closed report cannot be separated again.');

    await unfollowOriginal(transaction, report);
    await updateOriginal(transaction, id, null);
    await recordProgress(transaction, [report], {
      note: 'This turned out to be a separate issue, so we are handling your report on its own.',
    });
    await recordReportActivity(
      transaction,
      [report],
      (reference) => `Marked ${reference} as not a duplicate`,
    );
    return toManagedReport(await lockReport(transaction, id));
  });
}
