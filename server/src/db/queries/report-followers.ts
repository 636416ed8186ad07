import { reportFollowerEntity, type ReportRow } from '../entities/reports';
import type { Executor, Transaction } from '../executor';

export function isFollower({ manager }: Executor, reportId: string, profileId: string): Promise<boolean> {
  return manager.existsBy(reportFollowerEntity, { report_id: reportId, profile_id: profileId });
}

/** Returns one row for each follower of `reportIds`, with the followed report. */
export function findFollowers(
  { manager }: Executor,
  reportIds: string[],
): Promise<(ReportRow & { follower_id: string })[]> {
  return manager.query(
    `SELECT profile_id AS follower_id, reports.*
     FROM report_followers JOIN reports ON reports.id = report_id
     WHERE report_id = ANY($1)`,
    [reportIds],
  );
}

export async function insertFollower(
  { manager, now }: Transaction,
  reportId: string,
  profileId: string,
): Promise<void> {
  await manager.query(
    'INSERT INTO report_followers (report_id, profile_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [reportId, profileId, now],
  );
}

export async function deleteFollower(
  { manager }: Transaction,
  reportId: string,
  profileId: string,
): Promise<void> {
  await manager.delete(reportFollowerEntity, { report_id: reportId, profile_id: profileId });
}

/** Makes the duplicate's reporter and followers follow the original, unless they sent the original. */
export async function moveFollowers(
  { manager, now }: Transaction,
  duplicate: ReportRow,
  original: ReportRow,
): Promise<void> {
  await manager.query(
    `WITH moved AS (DELETE FROM report_followers WHERE report_id = $1 RETURNING profile_id)
     INSERT INTO report_followers (report_id, profile_id, created_at)
     SELECT $3, profile_id, $5 FROM (SELECT profile_id FROM moved UNION SELECT $2::uuid) AS followers
     WHERE profile_id IS NOT NULL AND profile_id IS DISTINCT FROM $4
     ON CONFLICT DO NOTHING`,
    [duplicate.id, duplicate.user_id, original.id, original.user_id, now],
  );
}
