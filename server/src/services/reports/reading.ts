import type { Profile } from '@fingerpost/domain/records/account';
import type { Coordinates } from '@fingerpost/domain/records/common';
import type {
  NearbyReport,
  ReportCategory,
  ReportWithHistory,
  ResidentReport,
} from '@fingerpost/domain/records/reports';
import { NEARBY_RADIUS_METERS, selectNearbyReports } from '@fingerpost/domain/rules/report-submission';
import {
  isFullReport,
  redactHistory,
  redactReport,
  toReporterView,
} from '@fingerpost/domain/rules/report-views';
import type { Executor } from '../../db/executor';
import { isFollower } from '../../db/queries/report-followers';
import {
  findOpenReportsAround,
  findReport,
  findReportHistory,
  findReportPhoto,
  findReportsOfResident,
} from '../../db/queries/reports';
import { createNotFoundError } from '../../errors';
import type { ServiceContext } from '../context';

/** Returns as much of the report as `actor` may read, or null if that is nothing. */
export async function findReadableReport(
  executor: Executor,
  actor: Profile,
  id: string,
): Promise<ResidentReport | null> {
  const report = await findReport(executor, id);
  if (!report) return null;
  if (report.user_id === actor.id) return toReporterView(report);
  if (await isFollower(executor, id, actor.id)) return redactReport(report);
  if (actor.role === 'staff') return toReporterView(report);
  // A merge moves followers to the original, while their earlier messages still link to the duplicate.
  const originalId = report.duplicate_of_id;
  const isFollowingOriginal = originalId !== null && (await isFollower(executor, originalId, actor.id));
  return isFollowingOriginal ? findReadableReport(executor, actor, originalId) : null;
}

export async function loadReport(
  { database }: ServiceContext,
  actor: Profile,
  id: string,
): Promise<ReportWithHistory> {
  const report = await findReadableReport(database, actor, id);
  if (!report) throw createNotFoundError('report');
  const history = await findReportHistory(database, report.id);
  return { ...report, history: isFullReport(report) ? history : redactHistory(history) };
}

export async function loadReportPhoto(
  { database }: ServiceContext,
  actor: Profile,
  id: string,
): Promise<Buffer> {
  const isPermitted = actor.role === 'staff' || (await findReport(database, id))?.user_id === actor.id;
  const photo = isPermitted ? await findReportPhoto(database, id) : null;
  if (!photo) throw createNotFoundError('photo');
  return photo;
}

export async function listResidentReports(
  { database }: ServiceContext,
  actor: Profile,
): Promise<ResidentReport[]> {
  const reports = await findReportsOfResident(database, actor.id);
  return reports.map((report) =>
    report.user_id === actor.id ? toReporterView(report) : redactReport(report),
  );
}

export async function listNearbyReports(
  { database }: ServiceContext,
  actor: Profile,
  search: Coordinates & { category: ReportCategory },
): Promise<NearbyReport[]> {
  const candidates = await findOpenReportsAround(database, actor.id, search, NEARBY_RADIUS_METERS);
  return selectNearbyReports(candidates, search).map((report) => ({
    ...redactReport(report),
    is_own: report.user_id === actor.id,
    is_followed: report.is_followed,
  }));
}
