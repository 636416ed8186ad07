import { randomUUID } from 'node:crypto';

import type { Profile } from '@fingerpost/domain/records/account';
import type { ReportNote } from '@fingerpost/domain/records/report-desk';
import type { NewReportNote } from '@fingerpost/domain/routes/report-desk';

import { findReportNote, insertReportNote } from '../../db/queries/report-notes';
import type { ServiceContext } from '../context';
import { createIdInUseError } from '../idempotency';
import { lockReport } from '../reports/locking';
import { recordReportActivity } from '../reports/staff-records';

/** A retry with the same `id` returns the stored note. */
export function addReportNote(
  { database }: ServiceContext,
  actor: Profile,
  reportId: string,
  { id = randomUUID(), text }: NewReportNote,
): Promise<ReportNote> {
  return database.runTransaction(actor, async (transaction) => {
    const report = await lockReport(transaction, reportId);
    const note = { id, report_id: reportId, author_id: actor.id, text, at: transaction.now };
    if (await insertReportNote(transaction, note)) {
      await recordReportActivity(
        transaction,
        [report],
        (reference) => `Added a private note to ${reference}`,
      );
      return note;
    }

    const storedNote = await findReportNote(transaction, id);
    const isRetry =
      storedNote?.report_id === reportId && storedNote.author_id === actor.id && storedNote.text === text;
    if (!isRetry) throw createIdInUseError();
    return storedNote;
  });
}
