import type { CalendarDate, ClockTime, Timestamp } from '../records/common';
import { getOffsetMs, type TimeZone } from './zone-offset';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The current instant and the village's time zone: the input of every time-dependent rule. */
export interface VillageTime<Zone extends TimeZone = TimeZone> {
  now: Date;
  timeZone: Zone;
}

function toLocalIsoString(instant: Date | Timestamp, timeZone: TimeZone): string {
  const instantMs = new Date(instant).getTime();
  return new Date(instantMs + getOffsetMs(instantMs, timeZone)).toISOString();
}

export function toCalendarDate(instant: Date | Timestamp, timeZone: TimeZone): CalendarDate {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

export function toClockTime(instant: Date | Timestamp, timeZone: TimeZone): ClockTime {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

/**
 * As in RFC 5545, a repeated or skipped time takes the offset from before the DST transition.
 * `TZDate` is not used because it resolves a repeated time by the process's time zone.
 */
export function toTimestamp(date: CalendarDate, time: ClockTime, timeZone: TimeZone): Timestamp {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const isInEffect = (offsetMs: number) => getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs;
  const earlierOffsetMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const offsetMs = [earlierOffsetMs, laterOffsetMs].find(isInEffect) ?? earlierOffsetMs;
  return new Date(wallClockMs - offsetMs).toISOString();
}

export function getToday({ now, timeZone }: VillageTime): CalendarDate {
  return toCalendarDate(now, timeZone);
}

export function getStartOfDay(date: CalendarDate, timeZone: TimeZone): Timestamp {
  return toTimestamp(date, '00:00', timeZone);
}

// A CalendarDate parses as UTC midnight, so the arithmetic below never meets a DST transition.

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}
