import type { ListName } from '@fingerpost/domain/lists/names';
import { createRecordSearch } from '@fingerpost/domain/lists/record-search';
import {
  getHiddenReason,
  type HiddenReason,
  type ListingContext,
  sortEndedLast,
} from '@fingerpost/domain/rules/hidden-reason';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ListRecord } from '../useStaffList';

export type VisibilityFilter = HiddenReason | 'showing' | 'all';

export type RecordFilter = ReturnType<typeof useRecordFilter>;

/** Applies the search and the visibility chip. Ended records come last, the most recent first. */
export function useRecordFilter(
  listName: ListName,
  records: ListRecord[] | undefined,
  context: ListingContext,
) {
  const [query, setQuery] = useState('');
  const [selectedFilter, setFilter] = useState<VisibilityFilter>('all');
  const deferredQuery = useDeferredValue(query);
  const searchRecords = useMemo(
    () => createRecordSearch(listName, records ?? [], context.businessesById),
    [listName, records, context.businessesById],
  );

  const results = useMemo(() => {
    const groups: Partial<Record<VisibilityFilter, ListRecord[]>> = {};
    const matches = sortEndedLast(listName, searchRecords(deferredQuery), context);
    for (const record of matches)
      (groups[getHiddenReason(listName, record, context) ?? 'showing'] ??= []).push(record);
    groups.all = matches;
    // An edit or a search can empty the selected group, whose chip then disappears.
    const filter = groups[selectedFilter] ? selectedFilter : 'all';
    return { groups, filter, matches: groups[filter] ?? matches };
  }, [listName, searchRecords, deferredQuery, selectedFilter, context]);

  return { ...results, query, setQuery, setFilter };
}
