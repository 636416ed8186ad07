import type { CalendarDate } from '../records/common';
import type { DateRange } from '../records/overview';
import { addDays, countDaysBetween, getIsoWeekday } from './calendar';

/** Returns the range from a Monday to `today` that spans `weekCount` weeks, the current one included. */
export function getRecentWeeksRange(today: CalendarDate, weekCount: number): DateRange {
  const currentMonday = addDays(today, 1 - getIsoWeekday(today));
  return { from: addDays(currentMonday, -7 * (weekCount - 1)), to: today };
}

/** The last week may be shorter than seven days. */
export function splitIntoWeeks({ from, to }: DateRange): DateRange[] {
  const lastDayIndex = countDaysBetween(from, to);
  return Array.from({ length: Math.floor(lastDayIndex / 7) + 1 }, (_, weekIndex) => ({
    from: addDays(from, 7 * weekIndex),
    to: addDays(from, Math.min(7 * weekIndex + 6, lastDayIndex)),
  }));
}
