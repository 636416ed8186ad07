import type { Timestamp } from '@fingerpost/domain/records/common';
import type { ReportEvent } from '@fingerpost/domain/records/reports';
import type { ReportRow } from '../entities/reports';
import type { Transaction } from '../executor';

type NewReportEvent = Pick<ReportEvent, 'report_id' | 'status' | 'note'>;

/** Locks in id order, so that overlapping batches do not deadlock. */
export function lockReports({ manager }: Transaction, ids: string[]): Promise<ReportRow[]> {
  return manager.query('SELECT * FROM reports WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [ids]);
}

export function lockDuplicates({ manager }: Transaction, originalIds: string[]): Promise<ReportRow[]> {
  return manager.query(
    'SELECT * FROM reports WHERE duplicate_of_id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [originalIds],
  );
}

/** Returns those of `reportIds` that have had the reply `note` after `since`. */
export async function findReportIdsWithReply(
  { manager }: Transaction,
  reportIds: string[],
  note: string,
  since: Timestamp,
): Promise<string[]> {
  const events = await manager.query<{ report_id: string }[]>(
    'SELECT report_id FROM report_events WHERE report_id = ANY($1) AND note = $2 AND at > $3',
    [reportIds, note, since],
  );
  return events.map((event) => event.report_id);
}

/** Appends each event to its report's history and applies it. Returns the changed reports. */
export function applyReportEvents(
  { manager, now }: Transaction,
  events: NewReportEvent[],
): Promise<ReportRow[]> {
  return manager.query(
    `WITH events AS (
       INSERT INTO report_events (report_id, status, note, at)
       SELECT report_id, status, note, $2 FROM json_populate_recordset(NULL::report_events, $1)
       RETURNING *
     ), changed AS (
       UPDATE reports SET
         status = events.status,
         staff_reply = coalesce(events.note, staff_reply),
         updated_at = events.at,
         closed_at = CASE WHEN events.status IN ('resolved', 'rejected') THEN coalesce(closed_at, events.at) END
       FROM events WHERE reports.id = events.report_id
       RETURNING reports.*
     )
     SELECT * FROM changed`,
    [JSON.stringify(events), now],
  );
}

export async function updateAssignee(
  { manager }: Transaction,
  reportIds: string[],
  assigneeId: string | null,
): Promise<void> {
  await manager.query('UPDATE reports SET assignee_id = $2 WHERE id = ANY($1)', [reportIds, assigneeId]);
}

/** Also moves the report's own duplicates, so that no original is itself a duplicate. */
export async function updateOriginal(
  { manager }: Transaction,
  reportId: string,
  originalId: string | null,
): Promise<void> {
  await manager.query('UPDATE reports SET duplicate_of_id = $2 WHERE id = $1 OR duplicate_of_id = $1', [
    reportId,
    originalId,
  ]);
}
