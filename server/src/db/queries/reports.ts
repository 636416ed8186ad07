import type { Coordinates, Timestamp } from '@fingerpost/domain/records/common';
import type { ReportCategory, ReportEvent } from '@fingerpost/domain/records/reports';
import { addOffset } from '@fingerpost/domain/rules/geography';
import { categoryPolicyEntity } from '../entities/desk';
import { reportEntity, reportEventEntity, reportPhotoEntity, type ReportRow } from '../entities/reports';
import type { Executor, Transaction } from '../executor';

export function findReport({ manager }: Executor, id: string): Promise<ReportRow | null> {
  return manager.findOneBy(reportEntity, { id });
}

/** Returns the reports that the profile sent or follows, newest first. */
export function findReportsOfResident({ manager }: Executor, profileId: string): Promise<ReportRow[]> {
  return manager.query(
    `SELECT * FROM reports WHERE id IN (
       SELECT id FROM reports WHERE user_id = $1
       UNION SELECT report_id FROM report_followers WHERE profile_id = $1)
     ORDER BY created_at DESC, reference DESC`,
    [profileId],
  );
}

/** Returns the open reports, duplicates aside, in the square that extends `radiusMeters` from the pin. */
export function findOpenReportsAround(
  { manager }: Executor,
  profileId: string,
  { category, ...pin }: Coordinates & { category: ReportCategory },
  radiusMeters: number,
): Promise<(ReportRow & { is_followed: boolean })[]> {
  const southWest = addOffset(pin, { east: -radiusMeters, north: -radiusMeters });
  const northEast = addOffset(pin, { east: radiusMeters, north: radiusMeters });
  return manager.query(
    `SELECT *, EXISTS (SELECT FROM report_followers WHERE report_id = id AND profile_id = $1) AS is_followed
     FROM reports
     WHERE closed_at IS NULL AND duplicate_of_id IS NULL
       AND category = $2 AND lat BETWEEN $3 AND $4 AND lng BETWEEN $5 AND $6`,
    [profileId, category, southWest.lat, northEast.lat, southWest.lng, northEast.lng],
  );
}

/** Returns the creation times of the profile's newest reports, newest first. */
export async function findLatestReportTimes(
  { manager }: Executor,
  profileId: string,
  limit: number,
): Promise<Timestamp[]> {
  const rows = await manager.query<{ created_at: Timestamp }[]>(
    'SELECT created_at FROM reports WHERE user_id = $1 ORDER BY created_at DESC LIMIT $2',
    [profileId, limit],
  );
  return rows.map((row) => row.created_at);
}

export function findReportHistory({ manager }: Executor, reportId: string): Promise<ReportEvent[]> {
  return manager.query(
    'SELECT id, report_id, status, note, at FROM report_events WHERE report_id = $1 ORDER BY sequence_number',
    [reportId],
  );
}

export async function findReportPhoto({ manager }: Executor, reportId: string): Promise<Buffer | null> {
  return (await manager.findOneBy(reportPhotoEntity, { report_id: reportId }))?.data ?? null;
}

export async function findTeamMailbox(
  { manager }: Executor,
  category: ReportCategory,
): Promise<string | null> {
  return (await manager.findOneByOrFail(categoryPolicyEntity, { category })).team_email;
}

/** Inserts a report with its photo and its first event. Returns null if its id is in use. */
export async function insertReport(
  { manager, now }: Transaction,
  values: Partial<ReportRow>,
  photo: Buffer | null,
): Promise<ReportRow | null> {
  const { raw } = await manager
    .createQueryBuilder()
    .insert()
    .into(reportEntity)
    .values({ ...values, created_at: now, updated_at: now })
    .orIgnore()
    .returning('*')
    .updateEntity(false)
    .execute();
  const [report]: ReportRow[] = raw;
  if (!report) return null;
  await manager.insert(reportEventEntity, { report_id: report.id, status: report.status, at: now });
  if (photo) await manager.insert(reportPhotoEntity, { report_id: report.id, data: photo });
  return report;
}
