import type { PublicListName, PublicRecords } from '@fingerpost/domain/lists/names';
import { selectVisibleRecords } from '@fingerpost/domain/rules/visibility';
import { MINUTE_MS } from '@fingerpost/domain/time/calendar';
import { useMemo } from 'react';
import { buildPublicListQuery } from '@/lib/queryCache';
import type { InvertedIndex } from '@/lib/search/invertedIndex';
import { useAppServices } from './useAppServices';
import { type QueryState, useScreenQuery } from './useRouteQuery';
import { useVillageTime } from './useVillage';

interface PublicListState<Item> extends QueryState<Item[]> {
  /** The search index of `data`, when one was stored with it. */
  storedIndex: InvertedIndex | undefined;
}

/** Reads a public list and re-applies its visibility rules, so that a cached record expires on time. */
export function usePublicList<Name extends PublicListName>(
  listName: Name,
  options?: { refetchInterval: number },
): PublicListState<PublicRecords[Name]> {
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
  // An index refers to records by position, so it does not apply once one is hidden.
  const storedIndex = data === records ? reply?.invertedIndex : undefined;
  // The time is shown to the minute. Rounding it keeps an unchanged refresh from re-rendering the screen.
  return { data, error, dataUpdatedAt: dataUpdatedAt - (dataUpdatedAt % MINUTE_MS), refetch, storedIndex };
}
