import type { ClockTime } from '../records/common';
import type { OpeningPeriod } from '../records/guide';
import { addDays } from '../time/calendar';
import { formatDate } from '../time/format';

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const REFERENCE_MONDAY = '2024-01-01';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export type DayPeriod = Omit<OpeningPeriod, 'weekday'>;

export function formatWeekday(weekday: number): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), 'weekday');
}

function toMinutes(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function isOpeningDuring(period: OpeningPeriod, other: OpeningPeriod): boolean {
  const offset =
    (period.weekday - other.weekday) * DAY_MINUTES + toMinutes(period.opens) - toMinutes(other.opens);
  const duration =
    (toMinutes(other.closes) - toMinutes(other.opens) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
  return (offset + WEEK_MINUTES) % WEEK_MINUTES < duration;
}

/** Returns a period that opens before another has closed, which usually means that am and pm were confused. */
export function findOverlappingPeriod(periods: OpeningPeriod[]): OpeningPeriod | undefined {
  return periods.find((period) =>
    periods.some((other) => other !== period && isOpeningDuring(period, other)),
  );
}

/** Gives each of `weekdays` the hours of `dayPeriods`. No periods closes those days. */
export function replaceDayPeriods(
  periods: OpeningPeriod[],
  weekdays: number[],
  dayPeriods: DayPeriod[],
): OpeningPeriod[] {
  return WEEKDAYS.flatMap((weekday) =>
    weekdays.includes(weekday)
      ? dayPeriods.map((period) => ({ ...period, weekday }))
      : periods.filter((period) => period.weekday === weekday),
  );
}
