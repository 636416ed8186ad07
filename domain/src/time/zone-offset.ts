import { tzOffset } from '@date-fns/tz/tzOffset';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

const MAX_CACHE_SIZE = 10_000;

// `tzOffset` formats a date through Intl, which dominates a long list or export, most of all on Hermes.
const midnightOffsets = new Map<string, number>();

function getMidnightOffset(dayNumber: number, timeZone: string): number {
  const key = `${timeZone} ${dayNumber}`;
  const offset = midnightOffsets.get(key) ?? tzOffset(timeZone, new Date(dayNumber * millisecondsInDay));
  if (midnightOffsets.size >= MAX_CACHE_SIZE) midnightOffsets.clear();
  midnightOffsets.set(key, offset);
  return offset;
}

/** Returns how far `timeZone` is ahead of UTC at an instant. */
export function getOffsetMs(instantMs: number, timeZone: string): number {
  const dayNumber = Math.floor(instantMs / millisecondsInDay);
  const startOffset = getMidnightOffset(dayNumber, timeZone);
  const hasTransition = startOffset !== getMidnightOffset(dayNumber + 1, timeZone);
  return (hasTransition ? tzOffset(timeZone, new Date(instantMs)) : startOffset) * millisecondsInMinute;
}
