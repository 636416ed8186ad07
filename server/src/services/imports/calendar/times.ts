import { quoteText, RowError } from '@fingerpost/domain/imports/candidate';
import { combineDateAndTime, START_OF_DAY, type TimeOfDay } from '@fingerpost/domain/imports/time-text';
import { LIMITS } from '@fingerpost/domain/limits';
import type { CalendarDate, Timestamp } from '@fingerpost/domain/records/common';
import type { ImportRecord } from '@fingerpost/domain/records/imports';
import {
  addDays,
  countDaysBetween,
  HOUR_MS,
  isCalendarDate,
  MINUTE_MS,
} from '@fingerpost/domain/time/calendar';
import { createOccurrenceLimitError } from '../file-errors';
import { type CalendarEvent, type CalendarProperty, getProperties, getText } from './properties';
import type { TimeZoneResolver } from './time-zones';

/** A wall-clock time. An all-day date has no `time`, and is in the village's zone. */
export interface ZonedTime {
  date: CalendarDate;
  time?: TimeOfDay;
  timeZone: string;
}

/** Days follow the wall clock across a DST change, and milliseconds are elapsed time. */
export interface Duration {
  days: number;
  milliseconds: number;
}

const DATE_TIME = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-4])([0-5]\d)([0-5]\d)?(Z)?)?$/i;
const DURATION = /^\+?P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,7})M)?(?:(\d{1,9})S)?)?$/i;

export function parseZonedTime(text: string, tzid: string, resolveZone: TimeZoneResolver): ZonedTime {
  const [, year, month, day, hour, minute, second = '00', utcMark] = DATE_TIME.exec(text) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!isCalendarDate(date)) throw new RowError(`${quoteText(text)} is not a calendar date.`);
  if (!hour) return { date, timeZone: resolveZone('') };
  return { date, time: `${hour}:${minute}:${second}`, timeZone: utcMark ? 'UTC' : resolveZone(tzid) };
}

export function parseTimes(properties: CalendarProperty[], resolveZone: TimeZoneResolver): ZonedTime[] {
  return properties.flatMap(({ value, parameters }) => {
    // A colon inside a TZID moves the rest of that TZID into the value.
    const parts = [parameters.TZID ?? '', ...value.split(':')];
    const times = (parts.pop() ?? '').split(',').filter(Boolean);
    if (Math.max(times.length, properties.length) > LIMITS.importRows) throw createOccurrenceLimitError();
    return times.map((text) => parseZonedTime(text.trim(), parts.join(':'), resolveZone));
  });
}

export function toInstant({ date, time = START_OF_DAY, timeZone }: ZonedTime): Timestamp {
  return combineDateAndTime(date, time, timeZone);
}

function parseDuration(text: string): Duration {
  const amounts = DURATION.exec(text)
    ?.slice(1)
    .map((amount) => Number(amount ?? 0));
  if (!amounts) throw new RowError(`${quoteText(text)} is not a length of time.`);
  const [weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = amounts;
  return { days: weeks * 7 + days, milliseconds: hours * HOUR_MS + minutes * MINUTE_MS + seconds * 1000 };
}

export function readSchedule(event: CalendarEvent, resolveZone: TimeZoneResolver) {
  const [start] = parseTimes(getProperties(event, 'DTSTART'), resolveZone);
  const [end] = parseTimes(getProperties(event, 'DTEND'), resolveZone);
  if (!start) throw new RowError('It has no start date.');
  if (!end) return { start, duration: parseDuration(getText(event, 'DURATION') || 'PT0S') };
  const duration = start.time
    ? { days: 0, milliseconds: Date.parse(toInstant(end)) - Date.parse(toInstant(start)) }
    : { days: countDaysBetween(start.date, end.date), milliseconds: 0 };
  return { start, duration };
}

export function getEventTimes(start: ZonedTime, { days, milliseconds }: Duration): ImportRecord {
  const startsAt = toInstant(start);
  const lastDayStart = days === 0 ? startsAt : toInstant({ ...start, date: addDays(start.date, days) });
  return {
    starts_at: startsAt,
    ends_at: new Date(Date.parse(lastDayStart) + milliseconds).toISOString(),
    all_day: !start.time,
  };
}
