import type { CalendarDate } from '../records/common';
import { formatCount } from '../text';

/** Records dated before the result have passed the period. A day that its month lacks becomes the month's last. */
export function getRetentionCutoff(today: CalendarDate, months: number): CalendarDate {
  const cutoff = new Date(today);
  const dayOfMonth = cutoff.getUTCDate();
  cutoff.setUTCMonth(cutoff.getUTCMonth() - months);
  if (cutoff.getUTCDate() !== dayOfMonth) cutoff.setUTCDate(0);
  return cutoff.toISOString().slice(0, 10);
}

export function formatRetentionPeriod(months: number): string {
  return months % 12 === 0 ? formatCount(months / 12, 'year') : formatCount(months, 'month');
}
