import type { PublicListName, PublicRecords } from '@fingerpost/domain/lists/names';
import { selectVisibleRecords } from '@fingerpost/domain/rules/visibility';
import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { useMemo } from 'react';
import { buildPublicListQuery } from '@/lib/queryCache';
import { useAppServices } from './useAppServices';
import { type QueryState, useScreenQuery } from './useRouteQuery';
import { useVillageTime } from './useVillage';

/** Reads a public list and re-applies its visibility rules, so that a cached record expires on time. */
export function usePublicList<Name extends PublicListName>(
  listName: Name,
  options?: { refetchInterval: number },
): QueryState<PublicRecords[Name][]> {
  const { api } = useAppServices();
  const {
    data: reply,
    error,
    dataUpdatedAt,
    refetch,
  } = useScreenQuery({ ...buildPublicListQuery(api, listName), ...options });
  const records = reply?.value;
  const time = useVillageTime();
  const data = useMemo(
    () => records && selectVisibleRecords(listName, records, time),
    [listName, records, time],
  );
  // The time is shown to the minute. Rounding it keeps an unchanged refresh from re-rendering the screen.
  return { data, error, dataUpdatedAt: dataUpdatedAt - (dataUpdatedAt % MINUTE_MS), refetch };
}
