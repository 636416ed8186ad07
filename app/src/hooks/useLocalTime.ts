import { type LocalTime, toLocalTime } from '@fingerpost/domain/rules/opening-hours';
import { useMemo } from 'react';
import { useVillageTime } from './useVillage';

/** The village's wall-clock time. The value keeps its identity for a minute, so memoized rows can depend on it. */
export function useLocalTime(): LocalTime {
  const { date, time } = toLocalTime(useVillageTime());
  return useMemo(() => ({ date, time }), [date, time]);
}
