import type { DeskReport, RelatedReport } from '@fingerpost/domain/records/report-desk';
import type { IssueReport } from '@fingerpost/domain/records/reports';
import type { Executor } from '../executor';
import {
  type BindValue,
  buildReportCondition,
  buildSearchCondition,
  createParameterList,
  type ReportCriteria,
} from './report-criteria';

export type DeskReportRow = Omit<DeskReport, 'due_at'>;

interface PageBounds {
  /** The id of the previous page's last report. */
  cursor?: string;
  limit: number;
}

const DESK_REPORT_COLUMNS = `
  id, reference, user_id, caller_name, caller_phone, category, description, landmark, photo_path, lat, lng,
  status, staff_reply, previous_report_id, duplicate_of_id, assignee_id, created_at, updated_at, closed_at,
  (SELECT email FROM profiles WHERE id = reports.user_id) AS reporter_email,
  (SELECT email FROM profiles WHERE id = reports.assignee_id) AS assignee_email,
  (SELECT reference FROM reports original WHERE id = reports.duplicate_of_id) AS duplicate_of_reference,
  (SELECT count(*) FROM report_followers WHERE report_id = reports.id) AS follower_count`;

/** How many rows a search reads in order, for each row of the page, before it uses the text index. */
const SCANNED_ROWS_PER_RESULT = 40;

function buildOrderClause({ order }: ReportCriteria): string {
  return order === 'oldest' ? 'ORDER BY created_at, reference' : 'ORDER BY created_at DESC, reference DESC';
}

/** Returns a query for the references on one page. */
function buildPageQuery(
  { searchText, ...criteria }: ReportCriteria,
  { cursor, limit }: PageBounds,
  bindValue: BindValue,
): string {
  const orderClause = buildOrderClause(criteria);
  const isAfterCursor = cursor
    ? `(created_at, reference) ${criteria.order === 'oldest' ? '>' : '<'}
       (SELECT created_at, reference FROM reports WHERE id = ${bindValue(cursor)})`
    : 'true';
  const source = `FROM reports WHERE ${buildReportCondition(criteria, bindValue)} AND ${isAfterCursor}`;
  if (!searchText) return `SELECT reference ${source} ${orderClause} LIMIT ${limit}`;

  // The planner cannot tell a common search from a rare one, and the wrong plan reads the whole table.
  // A common one fills the page from a short ordered scan. Only a rare one evaluates `indexed`.
  const isMatch = buildSearchCondition(searchText, bindValue);
  return `
    WITH scanned AS (
      SELECT reference
      FROM (SELECT * ${source} ${orderClause} LIMIT ${limit * SCANNED_ROWS_PER_RESULT}) candidates
      WHERE ${isMatch} ${orderClause} LIMIT ${limit}
    ), indexed AS MATERIALIZED (SELECT created_at, reference ${source} AND ${isMatch})
    SELECT reference FROM scanned
    UNION
    (SELECT reference FROM indexed WHERE (SELECT count(*) FROM scanned) < ${limit} ${orderClause} LIMIT ${limit})`;
}

export function findDeskReports(
  { manager }: Executor,
  criteria: ReportCriteria,
  bounds: PageBounds,
): Promise<DeskReportRow[]> {
  const { parameters, bindValue } = createParameterList();
  return manager.query(
    `SELECT ${DESK_REPORT_COLUMNS} FROM reports
     WHERE reference = ANY(ARRAY(${buildPageQuery(criteria, bounds, bindValue)})) ${buildOrderClause(criteria)}`,
    parameters,
  );
}

export async function countReports({ manager }: Executor, criteria: ReportCriteria): Promise<number> {
  const { parameters, bindValue } = createParameterList();
  const [{ count }] = await manager.query<[{ count: number }]>(
    `SELECT count(*) FROM reports WHERE ${buildReportCondition(criteria, bindValue)}`,
    parameters,
  );
  return count;
}

export async function findDeskReport({ manager }: Executor, id: string): Promise<DeskReportRow | undefined> {
  const [report] = await manager.query<DeskReportRow[]>(
    `SELECT ${DESK_REPORT_COLUMNS} FROM reports WHERE id = $1`,
    [id],
  );
  return report;
}

export function findRelatedReports({ manager }: Executor, report: IssueReport): Promise<RelatedReport[]> {
  return manager.query(
    `SELECT id, reference, status,
            CASE WHEN id = $2 THEN 'original' WHEN id = $3 THEN 'previous'
                 WHEN duplicate_of_id = $1 THEN 'duplicate' ELSE 'follow_up' END AS relation
     FROM reports WHERE id = $2 OR id = $3 OR duplicate_of_id = $1 OR previous_report_id = $1
     ORDER BY created_at, reference`,
    [report.id, report.duplicate_of_id, report.previous_report_id],
  );
}
