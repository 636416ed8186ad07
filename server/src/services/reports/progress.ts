import { REPORT_STATUS_LABELS, type ReportStatus } from '@fingerpost/domain/records/reports';
import { canChangeStatus } from '@fingerpost/domain/rules/report-status';
import { redactReport } from '@fingerpost/domain/rules/report-views';
import { HOUR_MS } from '@fingerpost/domain/time/calendar';
import type { ReportRow } from '../../db/entities/reports';
import type { Transaction } from '../../db/executor';
import { applyReportEvents, findReportIdsWithReply, lockDuplicates } from '../../db/queries/report-changes';
import { findFollowers } from '../../db/queries/report-followers';
import { queueNotifications } from '../messages/notifications';
import { buildProgressNotification } from './messages';
import { recordReportActivity } from './staff-records';

/** The same reply to the same report within this period is a retry. After it, staff mean to repeat it. */
const REPLY_RETRY_WINDOW_MS = HOUR_MS;

/** Adds an event to each report and tells its reporter. Without `status`, each report keeps its own. */
export async function recordProgress(
  transaction: Transaction,
  reports: ReportRow[],
  { status, note }: { status?: ReportStatus; note: string | null },
): Promise<ReportRow[]> {
  if (reports.length === 0) return [];
  const changedReports = await applyReportEvents(
    transaction,
    reports.map((report) => ({ report_id: report.id, status: status ?? report.status, note })),
  );
  await queueNotifications(
    transaction,
    changedReports.map((report) => buildProgressNotification(report, redactReport(report), note)),
  );
  return changedReports;
}

/** Brings the duplicates of `originalIds` up to `status`. Returns all of them, changed or not. */
export async function advanceDuplicates(
  transaction: Transaction,
  originalIds: string[],
  status: ReportStatus,
): Promise<ReportRow[]> {
  const duplicates = await lockDuplicates(transaction, originalIds);
  const outdatedDuplicates = duplicates.filter((duplicate) => canChangeStatus(duplicate.status, status));
  await recordProgress(transaction, outdatedDuplicates, { status, note: null });
  return duplicates;
}

/** Passes a new status, never its reply, to the duplicates and followers of `originalIds`. */
async function propagateStatus(
  transaction: Transaction,
  originalIds: string[],
  status: ReportStatus,
): Promise<void> {
  const duplicates = await advanceDuplicates(transaction, originalIds, status);
  // A follower who sent a duplicate is told through that report, under the reference that they know.
  const duplicateKeys = new Set(
    duplicates.map(({ duplicate_of_id, user_id }) => `${duplicate_of_id}:${user_id}`),
  );
  const followers = await findFollowers(transaction, originalIds);
  await queueNotifications(
    transaction,
    followers
      .filter(({ id, follower_id }) => !duplicateKeys.has(`${id}:${follower_id}`))
      .map(({ follower_id, ...report }) =>
        buildProgressNotification({ user_id: follower_id, caller_phone: null }, redactReport(report), null),
      ),
  );
}

export async function changeStatuses(
  transaction: Transaction,
  reports: ReportRow[],
  status: ReportStatus,
  note: string | null,
): Promise<void> {
  await recordProgress(transaction, reports, { status, note });
  await propagateStatus(
    transaction,
    reports.map(({ id }) => id),
    status,
  );
  const statusLabel = REPORT_STATUS_LABELS[status].toLowerCase();
  await recordReportActivity(transaction, reports, (reference) => `Marked ${reference} as ${statusLabel}`);
}

export async function sendReplies(
  transaction: Transaction,
  reports: ReportRow[],
  note: string,
): Promise<void> {
  const windowStart = new Date(Date.parse(transaction.now) - REPLY_RETRY_WINDOW_MS).toISOString();
  const repliedIds = await findReportIdsWithReply(
    transaction,
    reports.map(({ id }) => id),
    note,
    windowStart,
  );
  const pendingReports = reports.filter(({ id }) => !repliedIds.includes(id));
  await recordProgress(transaction, pendingReports, { note });
  await recordReportActivity(transaction, pendingReports, (reference) => `Replied to ${reference}`);
}
