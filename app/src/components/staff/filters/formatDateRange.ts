import type { DateRange } from '@fingerpost/domain/records/common';
import { formatDate } from '@fingerpost/domain/time/format';

/** Returns "4 Jan 2027 to 10 Jan 2027", "from 4 Jan 2027", "up to 10 Jan 2027" or an empty string. */
export function formatDateRange(range: Partial<DateRange>): string {
  const [from, to] = [range.from, range.to].map((date) => date && formatDate(date, 'shortWithYear'));
  if (from && to) return `${from} to ${to}`;
  if (from) return `from ${from}`;
  return to ? `up to ${to}` : '';
}
