import type { CalendarDate, Timestamp } from '../records/common';
import type { VillageEvent } from '../records/guide';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getStartOfDay,
  toCalendarDate,
  toClockTime,
  toTimestamp,
} from '../time/calendar';
import type { TimeZone } from '../time/zone-offset';
import { getEventDates } from './event-schedule';

export type TimeRange = Pick<VillageEvent, 'starts_at' | 'ends_at'>;

/** Returns the wall-clock reading as if it were UTC, where arithmetic meets no DST transition. */
function toWallClockMs(instant: Timestamp, timeZone: TimeZone): number {
  const date = toCalendarDate(instant, timeZone);
  // Where DST skips midnight, that day starts at 1 am.
  const time = instant === getStartOfDay(date, timeZone) ? '00:00' : toClockTime(instant, timeZone);
  return Date.parse(`${date}T${time}Z`);
}

function shiftRange(range: TimeRange, wallClockDeltaMs: number, timeZone: TimeZone): TimeRange {
  function shiftInstant(instant: Timestamp): Timestamp {
    const wallClock = new Date(toWallClockMs(instant, timeZone) + wallClockDeltaMs);
    return toTimestamp(toCalendarDate(wallClock, 'UTC'), toClockTime(wallClock, 'UTC'), timeZone);
  }
  const starts_at = shiftInstant(range.starts_at);
  const ends_at = shiftInstant(range.ends_at);
  if (ends_at > starts_at) return { starts_at, ends_at };
  // A skipped or repeated hour has inverted the range, so it keeps its duration instead.
  const durationMs = Date.parse(range.ends_at) - Date.parse(range.starts_at);
  return { starts_at, ends_at: new Date(Date.parse(starts_at) + durationMs).toISOString() };
}

/** Moves the end by as much as the start, as the village's clocks read. */
export function moveRangeStart(range: TimeRange, start: Timestamp, timeZone: TimeZone): TimeRange {
  return shiftRange(
    range,
    toWallClockMs(start, timeZone) - toWallClockMs(range.starts_at, timeZone),
    timeZone,
  );
}

/** Starts the range on `date`, at the same wall-clock times. */
export function moveRangeToDate(range: TimeRange, date: CalendarDate, timeZone: TimeZone): TimeRange {
  return shiftRange(
    range,
    countDaysBetween(toCalendarDate(range.starts_at, timeZone), date) * DAY_MS,
    timeZone,
  );
}

/** Extends a range to the whole of each date that it occupies. */
export function toAllDayRange(range: TimeRange, timeZone: TimeZone): TimeRange {
  const { firstDate, lastDate } = getEventDates({ ...range, all_day: false }, timeZone);
  return {
    starts_at: getStartOfDay(firstDate, timeZone),
    ends_at: getStartOfDay(addDays(lastDate, 1), timeZone),
  };
}

/** Gives an all-day range the wall-clock times of `timeSource`, or else 9 am to 5 pm. */
export function toTimedRange(
  range: TimeRange,
  timeSource: TimeRange | undefined,
  timeZone: TimeZone,
): TimeRange {
  const { firstDate, lastDate } = getEventDates({ ...range, all_day: true }, timeZone);
  const startTime = timeSource ? toClockTime(timeSource.starts_at, timeZone) : '09:00';
  const endTime = timeSource ? toClockTime(timeSource.ends_at, timeZone) : '17:00';
  return {
    starts_at: toTimestamp(firstDate, startTime, timeZone),
    ends_at: endTime === '00:00' ? range.ends_at : toTimestamp(lastDate, endTime, timeZone),
  };
}
