import type { Profile } from '@fingerpost/domain/records/account';
import type { DeskReportDetail, ReportSummary } from '@fingerpost/domain/records/report-desk';
import { NEARBY_RADIUS_METERS, selectNearbyReports } from '@fingerpost/domain/rules/report-submission';
import { getDueTime } from '@fingerpost/domain/rules/report-targets';
import type { Executor } from '../../db/executor';
import { findCategoryPolicies } from '../../db/queries/category-policies';
import { findReportNotes } from '../../db/queries/report-notes';
import { type DeskReportRow, findDeskReport, findRelatedReports } from '../../db/queries/report-queue';
import { findOpenReportsAround, findReportHistory } from '../../db/queries/reports';
import { createNotFoundError } from '../../errors';
import type { ServiceContext } from '../context';

async function findNearbyReports(
  executor: Executor,
  actor: Profile,
  report: DeskReportRow,
): Promise<ReportSummary[]> {
  if (report.closed_at || report.duplicate_of_id) return [];
  const candidates = await findOpenReportsAround(executor, actor.id, report, NEARBY_RADIUS_METERS);
  const otherReports = candidates.filter(({ id }) => id !== report.id);
  return selectNearbyReports(otherReports, report).map(
    ({ id, reference, category, description, lat, lng }) => ({
      id,
      reference,
      category,
      description,
      lat,
      lng,
    }),
  );
}

export async function getDeskReport(
  { database }: ServiceContext,
  actor: Profile,
  id: string,
): Promise<DeskReportDetail> {
  const report = await findDeskReport(database, id);
  if (!report) throw createNotFoundError('report');
  const [policies, history, notes, relatedReports, nearbyReports] = await Promise.all([
    findCategoryPolicies(database),
    findReportHistory(database, id),
    findReportNotes(database, id),
    findRelatedReports(database, report),
    findNearbyReports(database, actor, report),
  ]);
  return {
    ...report,
    due_at: getDueTime(report, policies),
    history,
    notes,
    related_reports: relatedReports,
    nearby_reports: nearbyReports,
  };
}
