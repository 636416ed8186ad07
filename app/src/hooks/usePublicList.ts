import type { PublicListName, PublicRecords } from '@fingerpost/domain/lists/names';
import { getPublicListRoute } from '@fingerpost/domain/routes/public';
import { selectVisibleRecords } from '@fingerpost/domain/rules/visibility';
import { useMemo } from 'react';
import { type QueryState, type RouteQueryOptions, useRouteQuery } from './useRouteQuery';
import { useVillageTime } from './useVillage';

/** Reads a public list and re-applies its visibility rules, so that a cached record expires on time. */
export function usePublicList<Name extends PublicListName>(
  listName: Name,
  options?: RouteQueryOptions<PublicRecords[Name][]>,
): QueryState<PublicRecords[Name][]> {
  const {
    data: records,
    error,
    dataUpdatedAt,
    refetch,
  } = useRouteQuery(getPublicListRoute(listName), {}, options);
  const time = useVillageTime();
  const data = useMemo(
    () => records && selectVisibleRecords(listName, records, time),
    [listName, records, time],
  );
  return { data, error, dataUpdatedAt, refetch };
}
