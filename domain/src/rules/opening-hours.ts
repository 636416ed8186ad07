import type { CalendarDate, ClockTime } from '../records/common';
import type { OpeningPeriod, WeeklyHours } from '../records/guide';
import {
  addDays,
  countDaysBetween,
  getIsoWeekday,
  toCalendarDate,
  toClockTime,
  type VillageTime,
} from '../time/calendar';

export const DAYS_PER_WEEK = 7;

/** A reading of the village's wall clock. Opening hours follow it, so DST transitions need no arithmetic. */
export interface LocalTime {
  date: CalendarDate;
  time: ClockTime;
}

export interface OpeningStatus {
  isOpen: boolean;
  /** When `isOpen` next changes. Null when the business stays open for over a week. */
  changesAt: LocalTime | null;
}

export function toLocalTime({ now, timeZone }: VillageTime): LocalTime {
  return { date: toCalendarDate(now, timeZone), time: toClockTime(now, timeZone) };
}

/** A closed date cancels the periods that start on it, not one that runs into it from the night before. */
export function listPeriodsStartingOn(hours: WeeklyHours, date: CalendarDate): OpeningPeriod[] {
  if (hours.closed_dates.includes(date)) return [];
  const weekday = getIsoWeekday(date);
  return hours.periods
    .filter((period) => period.weekday === weekday)
    .sort((first, second) => (first.opens < second.opens ? -1 : 1));
}

function isOvernight({ opens, closes }: OpeningPeriod): boolean {
  return closes <= opens;
}

/** Returns the end of a period that contains the given time, or null when the business is closed. */
function findPeriodEnd(hours: WeeklyHours, { date, time }: LocalTime): LocalTime | null {
  const sameDayPeriod = listPeriodsStartingOn(hours, date).find(
    (period) => period.opens <= time && (isOvernight(period) || time < period.closes),
  );
  if (sameDayPeriod)
    return { date: isOvernight(sameDayPeriod) ? addDays(date, 1) : date, time: sameDayPeriod.closes };

  const previousDayPeriod = listPeriodsStartingOn(hours, addDays(date, -1)).find(
    (period) => isOvernight(period) && time < period.closes,
  );
  return previousDayPeriod ? { date, time: previousDayPeriod.closes } : null;
}

/** Follows adjacent and overlapping periods to the first time that none contains. */
function findClosingTime(hours: WeeklyHours, now: LocalTime): LocalTime | null {
  let candidate = now;
  while (countDaysBetween(now.date, candidate.date) <= DAYS_PER_WEEK) {
    const periodEnd = findPeriodEnd(hours, candidate);
    if (!periodEnd) return candidate;
    candidate = periodEnd;
  }
  return null;
}

function findOpeningTime(hours: WeeklyHours, now: LocalTime): LocalTime | null {
  // Each closed date delays the next opening by at most a week.
  const maxDayOffset = DAYS_PER_WEEK * (hours.closed_dates.length + 1);
  for (let dayOffset = 0; dayOffset <= maxDayOffset; dayOffset++) {
    const date = addDays(now.date, dayOffset);
    const period = listPeriodsStartingOn(hours, date).find(({ opens }) => dayOffset > 0 || opens > now.time);
    if (period) return { date, time: period.opens };
  }
  return null;
}

export function isOpenAt(hours: WeeklyHours, localTime: LocalTime): boolean {
  return findPeriodEnd(hours, localTime) !== null;
}

export function getOpeningStatus(hours: WeeklyHours, now: LocalTime): OpeningStatus {
  const isOpen = isOpenAt(hours, now);
  return { isOpen, changesAt: isOpen ? findClosingTime(hours, now) : findOpeningTime(hours, now) };
}
