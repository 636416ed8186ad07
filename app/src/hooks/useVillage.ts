import type { Village } from '@fingerpost/domain/records/village';
import type { VillageTime } from '@fingerpost/domain/time/calendar';
import { createContext, use, useMemo } from 'react';
import { useAppServices } from './useAppServices';
import { useStore } from './useStore';

export const VillageContext = createContext<Village | null>(null);

export function useVillage(): Village {
  const village = use(VillageContext);
  if (!village) throw new Error('useVillage requires a VillageContext provider.');
  return village;
}

/** Returns the server's time, and re-renders every few seconds. */
export function useNow(): Date {
  return useStore(useAppServices().serverClock.store);
}

/** Returns the server's time with the village's zone, and re-renders once a minute. */
export function useVillageTime(): VillageTime {
  const now = useStore(useAppServices().serverClock.minuteStore);
  const timeZone = useVillage().time_zone;
  return useMemo(() => ({ now, timeZone }), [now, timeZone]);
}
