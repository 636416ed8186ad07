import type { Timestamp } from '@fingerpost/domain/records/common';
import type { CategoryPolicy } from '@fingerpost/domain/records/report-desk';
import { REPORT_CATEGORY_LABELS, REPORT_STATUS_LABELS } from '@fingerpost/domain/records/reports';
import { getDueTime } from '@fingerpost/domain/rules/report-targets';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import { getToday, toCalendarDate, toClockTime } from '@fingerpost/domain/time/calendar';
import { findCategoryPolicies } from '../../db/queries/category-policies';
import type { ReportCriteria } from '../../db/queries/report-criteria';
import { type DeskReportRow, findDeskReports } from '../../db/queries/report-queue';
import { getVillageTime, type ServiceContext } from '../context';
import { CSV_CONTENT_TYPE, type CsvCell, streamCsv } from '../csv';
import { buildReportCriteria } from './report-criteria';

const BATCH_SIZE = 500;

function buildColumns(
  policies: CategoryPolicy[],
  timeZone: string,
): Record<string, (report: DeskReportRow) => CsvCell> {
  const formatLocalTime = (time: Timestamp | null) =>
    time && `${toCalendarDate(time, timeZone)} ${toClockTime(time, timeZone)}`;
  return {
    Reference: (report) => report.reference,
    Received: (report) => formatLocalTime(report.created_at),
    Category: (report) => REPORT_CATEGORY_LABELS[report.category],
    Status: (report) => REPORT_STATUS_LABELS[report.status],
    Description: (report) => report.description,
    Landmark: (report) => report.landmark,
    Latitude: (report) => report.lat,
    Longitude: (report) => report.lng,
    'Assigned to': (report) => report.assignee_email,
    Due: (report) => formatLocalTime(getDueTime(report, policies)),
    Closed: (report) => formatLocalTime(report.closed_at),
    'Latest reply': (report) => report.staff_reply,
    'Duplicate of': (report) => report.duplicate_of_reference,
    Followers: (report) => report.follower_count,
    'Reporter email': (report) => report.reporter_email,
    'Caller name': (report) => report.caller_name,
    'Caller phone': (report) => report.caller_phone,
  };
}

/** Holds no connection between batches, so a slow download cannot exhaust the pool. */
async function* readRowBatches(
  { database }: ServiceContext,
  criteria: ReportCriteria,
  buildRow: (report: DeskReportRow) => CsvCell[],
) {
  let cursor: string | undefined;
  do {
    const reports: DeskReportRow[] = await findDeskReports(database, criteria, { cursor, limit: BATCH_SIZE });
    yield reports.map(buildRow);
    cursor = reports[BATCH_SIZE - 1]?.id;
  } while (cursor);
}

/** An open end of the filter's range is the first exported report's day, or today. */
async function buildFileName(context: ServiceContext, filter: ReportFilter, criteria: ReportCriteria) {
  const time = getVillageTime(context);
  const [oldest] = await findDeskReports(context.database, { ...criteria, order: 'oldest' }, { limit: 1 });
  const to = filter.resolved_to ?? filter.received_to ?? getToday(time);
  const from =
    filter.resolved_from ??
    filter.received_from ??
    (oldest ? toCalendarDate(oldest.created_at, time.timeZone) : to);
  return `reports-${from}-to-${to}.csv`;
}

export async function exportReports(context: ServiceContext, filter: ReportFilter) {
  const time = getVillageTime(context);
  const policies = await findCategoryPolicies(context.database);
  const criteria = buildReportCriteria(filter, policies, time);
  const columns = buildColumns(policies, time.timeZone);
  const cellGetters = Object.values(columns);
  return {
    contentType: CSV_CONTENT_TYPE,
    fileName: await buildFileName(context, filter, criteria),
    body: streamCsv(
      Object.keys(columns),
      readRowBatches(context, criteria, (report) => cellGetters.map((getCell) => getCell(report))),
    ),
  };
}
