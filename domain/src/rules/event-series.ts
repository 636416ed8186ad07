import type { CalendarDate, Timestamp } from '../records/common';
import type { VillageEvent } from '../records/guide';
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  getToday,
  toCalendarDate,
  toClockTime,
  toTimestamp,
  type VillageTime,
} from '../time/calendar';
import { formatDate } from '../time/format';

const MAX_WEEKLY_REPEATS = 52;

export type TimeRange = Pick<VillageEvent, 'starts_at' | 'ends_at'>;

/** Returns the wall-clock reading as if it were UTC, where arithmetic meets no DST transition. */
function toWallClockMs(instant: Timestamp, timeZone: string): number {
  return Date.parse(`${toCalendarDate(instant, timeZone)}T${toClockTime(instant, timeZone)}Z`);
}

function shiftRange(range: TimeRange, wallClockDeltaMs: number, timeZone: string): TimeRange {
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
export function moveRangeStart(range: TimeRange, start: Timestamp, timeZone: string): TimeRange {
  return shiftRange(
    range,
    toWallClockMs(start, timeZone) - toWallClockMs(range.starts_at, timeZone),
    timeZone,
  );
}

/** Starts the range on `date`, at the same wall-clock times. */
export function moveRangeToDate(range: TimeRange, date: CalendarDate, timeZone: string): TimeRange {
  return shiftRange(
    range,
    countDaysBetween(toCalendarDate(range.starts_at, timeZone), date) * DAY_MS,
    timeZone,
  );
}

/** Returns the first date that is a whole number of weeks after the start and not in the past. */
export function getFirstRepeatDate({ starts_at }: TimeRange, time: VillageTime): CalendarDate {
  const startDate = toCalendarDate(starts_at, time.timeZone);
  const weekCount = Math.max(1, Math.ceil(countDaysBetween(startDate, getToday(time)) / 7));
  return addDays(startDate, weekCount * 7);
}

/** Returns the start date of each weekly repeat up to and including `until`, or why there can be none. */
export function planWeeklyRepeats(
  range: TimeRange,
  until: CalendarDate,
  time: VillageTime,
): { dates: CalendarDate[]; refusal?: string } {
  const firstDate = getFirstRepeatDate(range, time);
  const count = Math.floor(countDaysBetween(firstDate, until) / 7) + 1;
  if (count < 1) return { dates: [], refusal: `Choose ${formatDate(firstDate, 'full')} or later.` };
  if (count > MAX_WEEKLY_REPEATS)
    return {
      dates: [],
      refusal: `An event can be repeated for at most ${MAX_WEEKLY_REPEATS} weeks at a time.`,
    };
  return { dates: Array.from({ length: count }, (_, index) => addDays(firstDate, index * 7)) };
}
