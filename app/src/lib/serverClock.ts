import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { createStore } from './store';

// The `Date` header has one-second resolution and arrives late, so a smaller offset is noise.
const MIN_OFFSET_MS = 3_000;

function getMinuteIndex(time: Date): number {
  return Math.floor(time.getTime() / MINUTE_MS);
}

/** The server's current time, derived from the device's clock and the latest `Date` header. */
export function createServerClock() {
  const store = createStore(new Date());
  /** Changes once a minute, so that each tick does not re-render every list. */
  const minuteStore = createStore(store.getState());
  let offsetMs = 0;

  function updateTime(): void {
    const now = new Date(Date.now() + offsetMs);
    store.setState(now);
    if (getMinuteIndex(now) !== getMinuteIndex(minuteStore.getState())) minuteStore.setState(now);
  }

  function synchronize(dateHeader: string | null): void {
    const measuredOffsetMs = Date.parse(dateHeader ?? '') - Date.now();
    if (Number.isNaN(measuredOffsetMs)) return;
    // The header is truncated to the second; rounding up keeps an age from being understated.
    offsetMs = Math.abs(measuredOffsetMs) < MIN_OFFSET_MS ? 0 : measuredOffsetMs + 1_000;
    updateTime();
  }

  return { store, minuteStore, updateTime, synchronize };
}
