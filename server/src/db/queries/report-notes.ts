import type { DeskReportDetail, ReportNote } from '@fingerpost/domain/records/report-desk';
import type { Executor, Transaction } from '../executor';

export function findReportNotes({ manager }: Executor, reportId: string): Promise<DeskReportDetail['notes']> {
  return manager.query(
    `SELECT report_notes.*, email AS author_email
     FROM report_notes LEFT JOIN profiles ON profiles.id = author_id
     WHERE report_id = $1 ORDER BY at`,
    [reportId],
  );
}

export async function insertReportNote(
  { manager, actor, now }: Transaction,
  reportId: string,
  text: string,
): Promise<ReportNote> {
  const [note] = await manager.query<[ReportNote]>(
    'INSERT INTO report_notes (report_id, author_id, text, at) VALUES ($1, $2, $3, $4) RETURNING *',
    [reportId, actor?.id, text, now],
  );
  return note;
}
