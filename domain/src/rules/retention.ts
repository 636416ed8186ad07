import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import type { CalendarDate } from '../records/common';
import { formatCount } from '../text';

/** Records dated before the result have passed the period. */
export function getRetentionCutoff(today: CalendarDate, months: number): CalendarDate {
  return format(subMonths(`${today}T12:00:00`, months), 'yyyy-MM-dd');
}

export function formatRetentionPeriod(months: number): string {
  return months % 12 === 0 ? formatCount(months / 12, 'year') : formatCount(months, 'month');
}
