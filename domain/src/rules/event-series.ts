import type { CalendarDate } from '../records/common';
import { addDays, countDaysBetween, getToday, toCalendarDate, type VillageTime } from '../time/calendar';
import { formatDate } from '../time/format';
import { DAYS_PER_WEEK } from './opening-hours';
import type { TimeRange } from './time-range';

const MAX_WEEKLY_REPEATS = 52;

/** Returns the first date that is a whole number of weeks after the start and not in the past. */
export function getFirstRepeatDate({ starts_at }: TimeRange, time: VillageTime): CalendarDate {
  const startDate = toCalendarDate(starts_at, time.timeZone);
  const weekCount = Math.max(1, Math.ceil(countDaysBetween(startDate, getToday(time)) / DAYS_PER_WEEK));
  return addDays(startDate, weekCount * DAYS_PER_WEEK);
}

/** Returns the start date of each weekly repeat up to and including `until`, or why there can be none. */
export function planWeeklyRepeats(
  range: TimeRange,
  until: CalendarDate,
  time: VillageTime,
): { dates: CalendarDate[]; refusal?: string } {
  const firstDate = getFirstRepeatDate(range, time);
  const count = Math.floor(countDaysBetween(firstDate, until) / DAYS_PER_WEEK) + 1;
  if (count < 1) return { dates: [], refusal: `Choose ${formatDate(firstDate, 'full')} or later.` };
  if (count > MAX_WEEKLY_REPEATS)
    return {
      dates: [],
      refusal: `An event can be repeated for at most ${MAX_WEEKLY_REPEATS} weeks at a time.`,
    };
  return { dates: Array.from({ length: count }, (_, index) => addDays(firstDate, index * DAYS_PER_WEEK)) };
}
