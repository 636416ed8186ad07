import type { Timestamp } from '../records/common';
import type { CarPark, ParkingReading } from '../records/parking';
import { MINUTE_MS } from '../time/calendar';
import { clampFreeSpaces } from './parking';
import { createFieldRefusal, type Refusal } from './refusal';

const MAX_CLOCK_SKEW_MINUTES = 5;

/** The fields of a car park that readings read and write. */
export type CarParkState = Pick<CarPark, 'capacity' | 'free_spaces' | 'reported_at' | 'feed_closed'>;

export type ReadingValues = Pick<ParkingReading, 'free_spaces' | 'reported_at' | 'closed'>;

export function checkReadingTime(reportedAt: Timestamp, now: Timestamp): Refusal | null {
  if (reportedAt < '1971')
    return createFieldRefusal('reported_at', 'A reading dated 1970 comes from a clock that is not set.');
  if (Date.parse(reportedAt) - Date.parse(now) <= MAX_CLOCK_SKEW_MINUTES * MINUTE_MS) return null;
  return createFieldRefusal(
    'reported_at',
    `A reading cannot be dated more than ${MAX_CLOCK_SKEW_MINUTES} minutes ahead.`,
  );
}

/** Keeps only the id and name of a feed record without a usable time, so that staff can still match it. */
export function discardMisdatedValues(reading: ParkingReading, now: Timestamp): ParkingReading {
  const isUsable = reading.reported_at !== null && !checkReadingTime(reading.reported_at, now);
  return isUsable ? reading : { ...reading, free_spaces: null, reported_at: null, closed: false };
}

/** An undated or older reading changes nothing. One without a count changes only `feed_closed`. */
export function applyReading<State extends CarParkState>(
  state: State,
  { free_spaces, reported_at, closed }: ReadingValues,
): State {
  if (reported_at === null || (state.reported_at !== null && reported_at < state.reported_at)) return state;
  if (free_spaces === null) return { ...state, feed_closed: closed };
  return {
    ...state,
    feed_closed: closed,
    free_spaces: clampFreeSpaces(free_spaces, state.capacity),
    reported_at,
  };
}
