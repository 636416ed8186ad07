import type { ActivityEntry } from '@fingerpost/domain/records/activity';
import type { Transaction } from '../executor';

export type NewActivityEntry = Pick<ActivityEntry, 'subject_type' | 'subject_id' | 'summary'>;

/** Logs a staff member's changes in their transaction. Other actors are not logged. */
export async function recordActivity(
  { manager, actor, now }: Transaction,
  entries: NewActivityEntry[],
): Promise<void> {
  if (actor?.role !== 'staff' || entries.length === 0) return;
  await manager.query(
    `INSERT INTO activity_entries (at, actor_id, subject_type, subject_id, summary)
     SELECT $1, $2, subject_type, subject_id, summary FROM json_populate_recordset(NULL::activity_entries, $3)`,
    [now, actor.id, JSON.stringify(entries)],
  );
}
