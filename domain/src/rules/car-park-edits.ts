import type { Timestamp } from '../records/common';
import type { CarPark } from '../records/parking';
import { clampFreeSpaces } from './parking';
import { applyReading, type CarParkState, checkReadingTime } from './parking-readings';
import { createFieldRefusal, type Refusal } from './refusal';

const NO_READING = { free_spaces: null, reported_at: null, feed_closed: false };

export function checkStaffReading(
  { free_spaces, reported_at }: Partial<CarPark>,
  now: Timestamp,
): Refusal | null {
  if (!reported_at) return null;
  if (typeof free_spaces === 'number') return checkReadingTime(reported_at, now);
  return createFieldRefusal('free_spaces', 'Enter the count that was taken at that time.');
}

/** Returns the stored reading within the new capacity, unless `values` drops its feed id. */
function getRetainedState(values: Partial<CarPark>, previous: CarPark | null): CarParkState {
  const capacity = values.capacity ?? previous?.capacity ?? 0;
  if (!previous) return { capacity, ...NO_READING };
  const { external_id, free_spaces, reported_at, feed_closed } = previous;
  const isFeedIdDropped =
    external_id !== null && values.external_id !== undefined && values.external_id !== external_id;
  if (isFeedIdDropped) return { capacity, ...NO_READING };
  return {
    capacity,
    free_spaces: free_spaces && clampFreeSpaces(free_spaces, capacity),
    reported_at,
    feed_closed,
  };
}

/** Returns the state after a staff create (`previous` is null) or update that passed `checkStaffReading`. */
export function getStateAfterEdit(
  values: Partial<CarPark>,
  previous: CarPark | null,
  now: Timestamp,
): CarParkState {
  const state = getRetainedState(values, previous);
  const { free_spaces = null, reported_at } = values;
  const isUnchanged = free_spaces === previous?.free_spaces && reported_at === previous.reported_at;
  // A record that is read and sent back whole must not replace a reading that arrived in between.
  if (free_spaces === null || isUnchanged) return state;
  // An undated count is the newest one, even when a counter's clock runs ahead.
  const latestTime = state.reported_at !== null && state.reported_at > now ? state.reported_at : now;
  return applyReading(state, { free_spaces, reported_at: reported_at ?? latestTime, closed: false });
}
