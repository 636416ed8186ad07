import type { CollectionDate } from '@fingerpost/domain/records/bookings';
import type { DateRange, Timestamp } from '@fingerpost/domain/records/common';
import type { ReportFigures, Workload } from '@fingerpost/domain/records/overview';
import type { ReportCategory } from '@fingerpost/domain/records/reports';
import { Between } from 'typeorm';
import { collectionDateEntity } from '../entities/bookings';
import type { Executor } from '../executor';
import { buildReportCondition, createParameterList, type ReportCriteria } from './report-criteria';

/** The number of reports in one category and, where the query groups by week, one week. */
export interface ReportCount {
  category: ReportCategory;
  week_index?: number;
  count: number;
}

export async function countWorkload(
  { manager }: Executor,
  overdueCriteria: ReportCriteria,
): Promise<Workload> {
  const { parameters, bindValue } = createParameterList();
  const [workload] = await manager.query<[Workload]>(
    `SELECT
       (SELECT count(*) FROM reports WHERE ${buildReportCondition({ status: 'submitted' }, bindValue)}) AS new_reports,
       (SELECT count(*) FROM reports WHERE ${buildReportCondition(overdueCriteria, bindValue)}) AS overdue_reports,
       (SELECT count(*) FROM bookings WHERE status = 'requested') AS bookings_to_confirm,
       (SELECT count(DISTINCT (report_id, booking_id)) FROM phone_calls) AS phone_calls,
       (SELECT count(*) FROM businesses WHERE lat IS NULL) AS businesses_without_pin`,
    parameters,
  );
  return workload;
}

export function countReportsByCategory(
  { manager }: Executor,
  criteria: ReportCriteria,
): Promise<ReportCount[]> {
  const { parameters, bindValue } = createParameterList();
  return manager.query(
    `SELECT category, count(*) FROM reports WHERE ${buildReportCondition(criteria, bindValue)} GROUP BY category`,
    parameters,
  );
}

export function countReportsByWeek(
  { manager }: Executor,
  criteria: ReportCriteria,
  timeColumn: 'created_at' | 'closed_at',
  weekStarts: Timestamp[],
): Promise<ReportCount[]> {
  const { parameters, bindValue } = createParameterList();
  return manager.query(
    `SELECT category, width_bucket(${timeColumn}, ${bindValue(weekStarts)}::timestamptz[]) - 1 AS week_index, count(*)
     FROM reports WHERE ${buildReportCondition(criteria, bindValue)} GROUP BY category, week_index`,
    parameters,
  );
}

/** The row whose `category` is null covers every category. */
export function findMedianDaysToResolve(
  { manager }: Executor,
  criteria: ReportCriteria,
): Promise<{ category: ReportCategory | null; days: ReportFigures['median_days_to_resolve'] }[]> {
  const { parameters, bindValue } = createParameterList();
  return manager.query(
    `SELECT category,
            percentile_cont(0.5) WITHIN GROUP (ORDER BY date_part('epoch', closed_at - created_at)) / 86400 AS days
     FROM reports WHERE ${buildReportCondition(criteria, bindValue)} GROUP BY ROLLUP (category)`,
    parameters,
  );
}

export function findCollectionDatesInRange(
  { manager }: Executor,
  range: DateRange,
): Promise<CollectionDate[]> {
  return manager.find(collectionDateEntity, {
    where: { date: Between(range.from, range.to) },
    order: { date: 'ASC' },
  });
}
