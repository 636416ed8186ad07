import type { CalendarDate } from '@fingerpost/domain/records/common';
import type { CategoryPolicy } from '@fingerpost/domain/records/report-desk';
import { listOverdueCutoffs } from '@fingerpost/domain/rules/report-targets';
import type { ReportFilter } from '@fingerpost/domain/schemas/report-filter';
import { addDays, getStartOfDay, type VillageTime } from '@fingerpost/domain/time/calendar';
import type { ReportCriteria } from '../../db/queries/report-criteria';

/** Matches "R-1042", "r 1042", "R1042" and "#1042". A bare number is searched as a word, which includes references. */
const REFERENCE_PATTERN = /^(?:#?r|#)[\s\p{Pd}]*(\d{4,})$/iu;

export function buildReportCriteria(
  filter: ReportFilter,
  policies: CategoryPolicy[],
  { now, timeZone }: VillageTime,
): ReportCriteria {
  const toLowerBound = (date?: CalendarDate) => date && getStartOfDay(date, timeZone);
  const toUpperBound = (date?: CalendarDate) => date && getStartOfDay(addDays(date, 1), timeZone);
  const referenceNumber = filter.q?.match(REFERENCE_PATTERN)?.[1];
  return {
    status: filter.status,
    category: filter.category,
    assignee: filter.assignee,
    order: filter.order,
    overdueCutoffs: filter.overdue === 'true' ? listOverdueCutoffs(policies, now) : undefined,
    receivedFrom: toLowerBound(filter.received_from),
    receivedBefore: toUpperBound(filter.received_to),
    resolvedFrom: toLowerBound(filter.resolved_from),
    resolvedBefore: toUpperBound(filter.resolved_to),
    ...(referenceNumber ? { reference: `R-${referenceNumber}` } : { searchText: filter.q }),
  };
}
