import { useMemo } from 'react';
import { buildSearchTerms } from '@/lib/search/searchTerms';
import type { DirectoryState } from './useDirectory';
import { useStore } from './useStore';

export type DirectoryResults = ReturnType<typeof useDirectoryResults>;

/** Keeps the order of `items`. */
function intersectItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  const otherItemSet = new Set(otherItems);
  return items.filter((item) => otherItemSet.has(item));
}

/** The businesses that match the Directory's search text and filters, in display order. */
export function useDirectoryResults(directory: DirectoryState) {
  const { businesses, index, category, openBusinesses, nearestFirst } = directory;
  const searchText = useStore(directory.searchTextStore).trim();
  const savedIds = directory.filters.isSavedOnly ? directory.savedIds : null;
  const businessesByDistance = nearestFirst.isEnabled ? nearestFirst.items : null;

  return useMemo(() => {
    let matches = businesses;
    if (searchText !== '') matches = index.findMatches(buildSearchTerms(searchText, [index])).items;
    if (category) matches = intersectItems(matches, category.items);
    if (savedIds) matches = matches.filter(({ id }) => savedIds.includes(id));
    if (businessesByDistance) matches = intersectItems(businessesByDistance, matches);
    return {
      searchText,
      businesses: openBusinesses ? intersectItems(matches, openBusinesses) : matches,
      /** How many matches Open now excludes because they have no weekly hours. */
      unknownHoursCount: openBusinesses ? matches.filter(({ weekly_hours }) => !weekly_hours).length : 0,
    };
  }, [businesses, index, searchText, category, savedIds, businessesByDistance, openBusinesses]);
}
