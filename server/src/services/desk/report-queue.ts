import type { Page } from '@fingerpost/domain/records/common';
import type { DeskReport } from '@fingerpost/domain/records/report-desk';
import { getDueTime } from '@fingerpost/domain/rules/report-targets';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import { findCategoryPolicies } from '../../db/queries/category-policies';
import { countReports, findDeskReports } from '../../db/queries/report-queue';
import { getVillageTime, type ServiceContext } from '../context';
import { readPage } from '../pages';
import { buildReportCriteria } from './report-criteria';

export async function listDeskReports(
  context: ServiceContext,
  { cursor, ...filter }: ReportFilter & { cursor?: string },
): Promise<Page<DeskReport>> {
  const policies = await findCategoryPolicies(context.database);
  const criteria = buildReportCriteria(filter, policies, getVillageTime(context));
  const { items, next } = await readPage((limit) =>
    findDeskReports(context.database, criteria, { cursor, limit }),
  );
  return { items: items.map((report) => ({ ...report, due_at: getDueTime(report, policies) })), next };
}

export async function countDeskReports(context: ServiceContext, filter: ReportFilter) {
  const policies = await findCategoryPolicies(context.database);
  const criteria = buildReportCriteria(filter, policies, getVillageTime(context));
  return { count: await countReports(context.database, criteria) };
}
