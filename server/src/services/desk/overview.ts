import type { Overview, ReportFigures, Workload } from '@fingerpost/domain/records/overview';
import { REPORT_CATEGORIES, type ReportCategory } from '@fingerpost/domain/records/reports';
import { addDays, getStartOfDay, getToday } from '@fingerpost/domain/time/calendar';
import { getRecentWeeksRange, splitIntoWeeks } from '@fingerpost/domain/time/weeks';
import { findCategoryPolicies } from '../../db/queries/category-policies';
import {
  countReportsByCategory,
  countReportsByWeek,
  countWorkload,
  findCollectionDatesInRange,
  findMedianDaysToResolve,
  type ReportCount,
} from '../../db/queries/overview';
import { getVillageTime, type ServiceContext } from '../context';
import { buildReportCriteria } from './report-criteria';

const UPCOMING_COLLECTION_DAYS = 28;

function sumCounts(counts: ReportCount[], isIncluded: (row: ReportCount) => boolean): number {
  return counts.filter(isIncluded).reduce((sum, { count }) => sum + count, 0);
}

export async function getWorkload(context: ServiceContext): Promise<Workload> {
  const policies = await findCategoryPolicies(context.database);
  return countWorkload(
    context.database,
    buildReportCriteria({ overdue: 'true' }, policies, getVillageTime(context)),
  );
}

/** Counts with the queue's own criteria, so that each figure equals the length of the list that it opens. */
export async function getOverview(context: ServiceContext, weekCount: number): Promise<Overview> {
  const { database } = context;
  const time = getVillageTime(context);
  const { from, to } = getRecentWeeksRange(getToday(time), weekCount);
  const weeks = splitIntoWeeks({ from, to });
  const weekStarts = weeks.map((week) => getStartOfDay(week.from, time.timeZone));

  const policies = await findCategoryPolicies(database);
  const receivedCriteria = buildReportCriteria({ received_from: from, received_to: to }, policies, time);
  const resolvedCriteria = buildReportCriteria({ resolved_from: from, resolved_to: to }, policies, time);
  const [received, resolved, medians, overdue, collectionDates] = await Promise.all([
    countReportsByWeek(database, receivedCriteria, 'created_at', weekStarts),
    countReportsByWeek(database, resolvedCriteria, 'closed_at', weekStarts),
    findMedianDaysToResolve(database, resolvedCriteria),
    countReportsByCategory(database, buildReportCriteria({ overdue: 'true' }, policies, time)),
    findCollectionDatesInRange(database, { from, to: addDays(to, UPCOMING_COLLECTION_DAYS) }),
  ]);

  function getFigures(category: ReportCategory | null): ReportFigures {
    const isInCategory = (row: ReportCount) => category === null || row.category === category;
    return {
      received: sumCounts(received, isInCategory),
      resolved: sumCounts(resolved, isInCategory),
      overdue: sumCounts(overdue, isInCategory),
      median_days_to_resolve: medians.find((row) => row.category === category)?.days ?? null,
    };
  }

  return {
    from,
    to,
    totals: getFigures(null),
    categories: REPORT_CATEGORIES.map((category) => ({ category, ...getFigures(category) })),
    weeks: weeks.map((week, weekIndex) => {
      const isInWeek = (row: ReportCount) => row.week_index === weekIndex;
      return { ...week, received: sumCounts(received, isInWeek), resolved: sumCounts(resolved, isInWeek) };
    }),
    collection_dates: collectionDates,
  };
}
