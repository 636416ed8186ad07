import type { CalendarDate, DateRange } from '../records/common';
import { addDays, countDaysBetween, getIsoWeekday } from './calendar';

/** Returns the range from a Monday to `today` that spans `weekCount` weeks, the current one included. */
export function getRecentWeeksRange(today: CalendarDate, weekCount: number): DateRange {
  const currentMonday = addDays(today, 1 - getIsoWeekday(today));
  return { from: addDays(currentMonday, -7 * (weekCount - 1)), to: today };
}

export function listWeeklyDates(firstDate: CalendarDate, weekCount: number): CalendarDate[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => addDays(firstDate, 7 * weekIndex));
}

/** The last week may be shorter than seven days. */
export function splitIntoWeeks({ from, to }: DateRange): DateRange[] {
  return listWeeklyDates(from, Math.floor(countDaysBetween(from, to) / 7) + 1).map((weekStart) => ({
    from: weekStart,
    to: addDays(weekStart, Math.min(6, countDaysBetween(weekStart, to))),
  }));
}
