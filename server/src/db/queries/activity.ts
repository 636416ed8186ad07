import type { ActivityEntry, ActivityFilter, ListedActivityEntry } from '@fingerpost/domain/records/activity';
import type { Executor, Transaction } from '../executor';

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

/** Returns the newest entries whose id is below `cursor`. */
export function findActivityEntries(
  { manager }: Executor,
  { actor_id, subject_type, subject_id, cursor }: ActivityFilter & { cursor?: string },
  limit: number,
): Promise<ListedActivityEntry[]> {
  return manager.query(
    `SELECT activity_entries.*, (SELECT email FROM profiles WHERE profiles.id = actor_id) AS actor_email
     FROM activity_entries
     WHERE ($1::uuid IS NULL OR actor_id = $1)
       AND ($2::text IS NULL OR subject_type = $2)
       AND ($3::uuid IS NULL OR subject_id = $3)
       AND ($4::bigint IS NULL OR id < $4)
     ORDER BY id DESC LIMIT $5`,
    [actor_id, subject_type, subject_id, cursor, limit],
  );
}
