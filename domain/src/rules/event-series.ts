import type { CalendarDate } from '../records/common';
import { addDays, countDaysBetween, getToday, toCalendarDate, type VillageTime } from '../time/calendar';
import { formatDate } from '../time/format';
import { listWeeklyDates } from '../time/weeks';
import { DAYS_PER_WEEK } from './opening-hours';
import { createFieldRefusal, type Refusal } from './refusal';
import type { TimeRange } from './time-range';

const MAX_WEEKLY_REPEATS = 52;

/** Returns the first date that is a whole number of weeks after the start and not in the past. */
export function getFirstRepeatDate({ starts_at }: TimeRange, time: VillageTime): CalendarDate {
  const startDate = toCalendarDate(starts_at, time.timeZone);
  const weekCount = Math.max(1, Math.ceil(countDaysBetween(startDate, getToday(time)) / DAYS_PER_WEEK));
  return addDays(startDate, weekCount * DAYS_PER_WEEK);
}

function countWeeklyRepeats(firstDate: CalendarDate, until: CalendarDate): number {
  return Math.floor(countDaysBetween(firstDate, until) / DAYS_PER_WEEK) + 1;
}

export function checkRepeatEnd(firstDate: CalendarDate, until: CalendarDate): Refusal | null {
  if (until < firstDate)
    return createFieldRefusal('until', `Choose ${formatDate(firstDate, 'full')} or later.`);
  if (countWeeklyRepeats(firstDate, until) <= MAX_WEEKLY_REPEATS) return null;
  return createFieldRefusal(
    'until',
    `An event can be repeated for at most ${MAX_WEEKLY_REPEATS} weeks at a time.`,
  );
}

/** Returns the start date of each weekly repeat, up to and including `until`. */
export function listRepeatDates(firstDate: CalendarDate, until: CalendarDate): CalendarDate[] {
  return listWeeklyDates(firstDate, countWeeklyRepeats(firstDate, until));
}
