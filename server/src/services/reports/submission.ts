import { randomUUID } from 'node:crypto';
import type { Profile } from '@fingerpost/domain/records/account';
import type { Owner } from '@fingerpost/domain/records/owner';
import type { IssueReport, ManagedReport } from '@fingerpost/domain/records/reports';
import { type NewReport, reportRoutes } from '@fingerpost/domain/routes/reports';
import { buildRoutePath } from '@fingerpost/domain/routes/route';
import { toReporterView } from '@fingerpost/domain/rules/report-views';
import type { Caller } from '@fingerpost/domain/schemas/caller';
import type { ReportRow } from '../../db/entities/reports';
import type { Transaction } from '../../db/executor';
import { enqueueJobs } from '../../db/queries/job-queue';
import { enqueueMessages } from '../../db/queries/queued-messages';
import { findTeamMailbox, insertReport } from '../../db/queries/reports';
import { resolveCaller, toProfileOwner } from '../callers';
import type { ServiceContext } from '../context';
import { assertSameRequest } from '../idempotency';
import { reencodeImage } from '../images';
import { computeHash } from '../secrets';
import { lockReport } from './locking';
import { buildReceipt } from './messages';
import { recordReportActivity, toManagedReport } from './staff-records';
import { assertCanFollowUp, assertInsideBoundary, assertWithinDailyLimit } from './submission-checks';

export const PHOTO_OPTIONS = { field: 'photo', format: 'jpeg', maxWidth: 1600, maxHeight: 1600 } as const;

interface Photo {
  uploadHash: string;
  jpeg: Buffer;
}

async function queueNewReportMail(transaction: Transaction, report: ReportRow): Promise<void> {
  if (report.user_id)
    await enqueueMessages(transaction, 'send_email', [
      { ...buildReceipt(report), profileId: report.user_id },
    ]);
  const mailbox = await findTeamMailbox(transaction, report.category);
  if (mailbox) await enqueueJobs(transaction, 'send_team_email', [{ reportId: report.id }]);
}

/** Stores a new report, or finds the one that an earlier attempt of the same request stored. */
async function storeReport(
  transaction: Transaction,
  owner: Owner,
  values: NewReport,
  photo: Photo | null,
): Promise<{ report: ReportRow; isRetry: boolean }> {
  const id = values.id ?? randomUUID();
  const row = {
    ...values,
    ...owner,
    id,
    photo_path: photo && buildRoutePath(reportRoutes.getPhoto, { id }),
    request_hash: computeHash(JSON.stringify([values, owner, photo?.uploadHash])),
  };
  const insertedReport = await insertReport(transaction, row, photo?.jpeg ?? null);
  if (insertedReport) {
    await queueNewReportMail(transaction, insertedReport);
    return { report: insertedReport, isRetry: false };
  }
  const storedReport = await lockReport(transaction, id);
  assertSameRequest(storedReport, row);
  return { report: storedReport, isRetry: true };
}

export async function submitReport(
  context: ServiceContext,
  actor: Profile,
  values: NewReport,
  upload: Buffer | null,
): Promise<IssueReport> {
  await assertInsideBoundary(context, values);
  await assertCanFollowUp(context, actor, values.previous_report_id);
  const photo = upload && {
    uploadHash: computeHash(upload),
    jpeg: await reencodeImage(upload, PHOTO_OPTIONS),
  };
  return context.database.runTransaction(actor, async (transaction) => {
    const { report, isRetry } = await storeReport(transaction, toProfileOwner(actor), values, photo);
    if (!isRetry) await assertWithinDailyLimit(transaction, actor);
    return toReporterView(report);
  });
}

export async function lodgeReport(
  context: ServiceContext,
  actor: Profile,
  { caller, ...values }: NewReport & { caller: Caller },
): Promise<ManagedReport> {
  await assertInsideBoundary(context, values);
  await assertCanFollowUp(context, actor, values.previous_report_id);
  return context.database.runTransaction(actor, async (transaction) => {
    const owner = await resolveCaller(transaction, caller);
    const { report, isRetry } = await storeReport(transaction, owner, values, null);
    if (!isRetry)
      await recordReportActivity(transaction, [report], (reference) => `Lodged ${reference} for a caller`);
    return toManagedReport(report);
  });
}
