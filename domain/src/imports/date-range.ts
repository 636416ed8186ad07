import { addYears } from 'date-fns/addYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange } from '../records/common';
import type { ImportRecord } from '../records/imports';
import { addDays, getStartOfDay, getToday, type VillageTime } from '../time/calendar';
import type { TimeZone } from '../time/zone-offset';

/** Defaults to the 12 months from `from`, or from today. */
export function resolveDateRange(range: Partial<DateRange>, time: VillageTime): DateRange {
  const from = range.from ?? getToday(time);
  return { from, to: range.to ?? lightFormat(addYears(parseISO(from), 1), 'yyyy-MM-dd') };
}

/** Returns a predicate for the events that overlap `range`. */
export function createRangeFilter({ from, to }: DateRange, timeZone: TimeZone) {
  const rangeStart = getStartOfDay(from, timeZone);
  const rangeEnd = getStartOfDay(addDays(to, 1), timeZone);
  return ({ starts_at = '', ends_at = '' }: ImportRecord) =>
    starts_at < rangeEnd && (starts_at >= rangeStart || ends_at > rangeStart);
}
