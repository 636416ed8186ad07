import type { Village } from '@fingerpost/domain/records/village';
import type { VillageTime } from '@fingerpost/domain/time/calendar';
import type { TimeZone } from '@fingerpost/domain/time/zone-offset';
import { createContext, use, useDeferredValue, useMemo } from 'react';
import { useAppServices } from './useAppServices';
import { useStore } from './useStore';

export const VillageContext = createContext<Village | null>(null);

export function useVillage(): Village {
  const village = use(VillageContext);
  if (!village) throw new Error('useVillage requires a VillageContext provider.');
  return village;
}

export function useTimeZone(): TimeZone {
  return useVillage().utc_offsets;
}

// Both clocks are deferred. A tick re-renders hidden screens too, which must not delay a tap or a key.

/** Returns the server's time, and re-renders every few seconds. */
export function useNow(): Date {
  return useDeferredValue(useStore(useAppServices().serverClock.store));
}

/** Returns the server's time with the village's zone, and re-renders once a minute. */
export function useVillageTime(): VillageTime {
  const now = useDeferredValue(useStore(useAppServices().serverClock.minuteStore));
  const timeZone = useTimeZone();
  return useMemo(() => ({ now, timeZone }), [now, timeZone]);
}
