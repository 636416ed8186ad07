import type { DeskReportDetail, ReportNote } from '@fingerpost/domain/records/report-desk';
import { reportNoteEntity } from '../entities/desk';
import type { Executor, Transaction } from '../executor';

export function findReportNotes({ manager }: Executor, reportId: string): Promise<DeskReportDetail['notes']> {
  return manager.query(
    `SELECT report_notes.*, email AS author_email
     FROM report_notes LEFT JOIN profiles ON profiles.id = author_id
     WHERE report_id = $1 ORDER BY at`,
    [reportId],
  );
}

export function findReportNote({ manager }: Executor, id: string): Promise<ReportNote | null> {
  return manager.findOneBy(reportNoteEntity, { id });
}

/** Returns false when `note.id` is in use. */
export async function insertReportNote({ manager }: Transaction, note: ReportNote): Promise<boolean> {
  const rows = await manager.query<unknown[]>(
    `INSERT INTO report_notes SELECT * FROM json_populate_record(NULL::report_notes, $1)
     ON CONFLICT (id) DO NOTHING RETURNING id`,
    [JSON.stringify(note)],
  );
  return rows.length > 0;
}
