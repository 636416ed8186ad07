import type { CalendarDate, Timestamp } from '../records/common';
import type { ParkingPattern } from '../records/parking';
import { addDays, toClockTime } from '../time/calendar';
import type { TimeZone } from '../time/zone-offset';

const HISTORY_WEEKS = 8;
const MIN_DAYS_PER_HOUR = 3;
const MIN_HOURS_PER_PATTERN = 6;

export const HISTORY_DAYS = 7 * HISTORY_WEEKS;

/** The median free spaces in one hour of the day, over the `day_count` dates that have a reading in it. */
export interface HourSummary {
  car_park_id: string;
  hour: number;
  free_spaces: number;
  day_count: number;
}

export function getHourOfDay(instant: Date | Timestamp, timeZone: TimeZone): number {
  return Number(toClockTime(instant, timeZone).slice(0, 2));
}

/** Returns the same weekday in each of the previous eight weeks. */
export function listComparableDates(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: HISTORY_WEEKS }, (_, index) => addDays(today, -7 * (index + 1)));
}

/** Omits an hour with too few days, and a car park with too few hours. */
export function buildParkingPatterns(summaries: HourSummary[], weekday: number): ParkingPattern[] {
  const hoursByCarPark = new Map<string, (number | null)[]>();
  for (const { car_park_id, hour, free_spaces, day_count } of summaries) {
    if (day_count < MIN_DAYS_PER_HOUR) continue;
    const hours = hoursByCarPark.get(car_park_id) ?? Array<number | null>(24).fill(null);
    hours[hour] = Math.round(free_spaces);
    hoursByCarPark.set(car_park_id, hours);
  }
  return [...hoursByCarPark]
    .filter(([, hours]) => hours.filter((freeSpaces) => freeSpaces !== null).length >= MIN_HOURS_PER_PATTERN)
    .map(([car_park_id, free_spaces_by_hour]) => ({ car_park_id, weekday, free_spaces_by_hour }));
}

export function findBusiestHour(freeSpacesByHour: ParkingPattern['free_spaces_by_hour']): number {
  return freeSpacesByHour.indexOf(Math.min(...freeSpacesByHour.filter((freeSpaces) => freeSpaces !== null)));
}
