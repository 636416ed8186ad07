import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A span of time in which a zone's UTC offset is constant. It starts where the previous one ends. */
export interface OffsetPeriod {
  /** Exclusive, in milliseconds since the Unix epoch. The last period also applies after it. */
  until_ms: number;
  offset_minutes: number;
}

/** An IANA name, or that zone's offset periods in order. The app uses the periods, which need no `Intl`. */
export type TimeZone = string | OffsetPeriod[];

const MAX_CACHE_SIZE = 10_000;

// `tzOffset` formats a date through Intl, which dominates a long list or export.
const midnightOffsets = new Map<string, number>();

function getMidnightOffset(dayNumber: number, zoneName: string): number {
  const key = `${zoneName} ${dayNumber}`;
  const offset = midnightOffsets.get(key) ?? tzOffset(zoneName, new Date(dayNumber * millisecondsInDay));
  if (midnightOffsets.size >= MAX_CACHE_SIZE) midnightOffsets.clear();
  midnightOffsets.set(key, offset);
  return offset;
}

function getNamedZoneOffset(instantMs: number, zoneName: string): number {
  const dayNumber = Math.floor(instantMs / millisecondsInDay);
  const startOffset = getMidnightOffset(dayNumber, zoneName);
  const hasTransition = startOffset !== getMidnightOffset(dayNumber + 1, zoneName);
  return hasTransition ? tzOffset(zoneName, new Date(instantMs)) : startOffset;
}

function getPeriodOffset(instantMs: number, periods: OffsetPeriod[]): number {
  const period = periods.find(({ until_ms }) => instantMs < until_ms) ?? periods.at(-1);
  if (!period) throw new Error('`periods` must not be empty.');
  return period.offset_minutes;
}

/** Returns how far `timeZone` is ahead of UTC at an instant. */
export function getOffsetMs(instantMs: number, timeZone: TimeZone): number {
  const offsetMinutes =
    typeof timeZone === 'string'
      ? getNamedZoneOffset(instantMs, timeZone)
      : getPeriodOffset(instantMs, timeZone);
  return offsetMinutes * millisecondsInMinute;
}
