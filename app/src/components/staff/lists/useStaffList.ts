import type { ListName, ListRecords } from '@fingerpost/domain/lists/names';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import type { ListingContext } from '@fingerpost/domain/rules/hidden-reason';
import { getToday } from '@fingerpost/domain/time/calendar';
import { useMemo } from 'react';
import { type QueryState, useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';

export type ListRecord = ListRecords[ListName];

export function useStaffList<Name extends ListName>(
  listName: Name,
  enabled = true,
): QueryState<ListRecords[Name][]> {
  return useRouteQuery(getStaffListRoutes(listName).list, {}, { enabled });
}

/** Returns what is needed to describe a list's records and to explain why one is hidden. */
export function useListingContext(listName: ListName): ListingContext {
  const time = useVillageTime();
  const businesses = useStaffList('businesses', listName === 'offers').data;
  const businessesById = useMemo(
    () => new Map(businesses?.map((business) => [business.id, business])),
    [businesses],
  );
  return useMemo(
    () => ({ now: time.now.toISOString(), today: getToday(time), timeZone: time.timeZone, businessesById }),
    [time, businessesById],
  );
}
