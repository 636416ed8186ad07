import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { groupByCategory } from '@fingerpost/domain/rules/categories';
import { isOpenAt } from '@fingerpost/domain/rules/opening-hours';
import { useCallback, useMemo, useState } from 'react';
import { buildSearchTerms } from '@/lib/search/searchTerms';
import { useLocalTime } from './useLocalTime';
import { useNearestFirst } from './useNearestFirst';
import { useSavedIds } from './useSavedIds';
import type { SearchableList } from './useSearchableList';

interface DirectoryFilters {
  searchText: string;
  categoryName: string | null;
  isOpenOnly: boolean;
  isSavedOnly: boolean;
}

const NO_FILTERS: DirectoryFilters = {
  searchText: '',
  categoryName: null,
  isOpenOnly: false,
  isSavedOnly: false,
};

export type DirectoryState = ReturnType<typeof useDirectory>;

/** Keeps the order of `items`. */
function intersectItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  const otherItemSet = new Set(otherItems);
  return items.filter((item) => otherItemSet.has(item));
}

/** The Directory's filters, and the businesses that pass them, in display order. */
export function useDirectory({ query, records: businesses, index }: SearchableList<PublicBusiness>) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { savedIds } = useSavedIds('businesses');
  const nearestFirst = useNearestFirst(businesses);
  const localTime = useLocalTime();

  const categories = useMemo(() => groupByCategory(businesses), [businesses]);
  const category = categories.find(({ name }) => name === filters.categoryName);
  const businessesByDistance = nearestFirst.isEnabled ? nearestFirst.items : null;

  const matches = useMemo(() => {
    let items = businesses;
    if (filters.searchText.trim() !== '')
      items = index.findMatches(buildSearchTerms(filters.searchText, [index])).items;
    if (category) items = intersectItems(items, category.items);
    if (filters.isSavedOnly) items = items.filter(({ id }) => savedIds.includes(id));
    return businessesByDistance ? intersectItems(businessesByDistance, items) : items;
  }, [businesses, index, filters.searchText, category, filters.isSavedOnly, savedIds, businessesByDistance]);

  const openBusinesses = useMemo(
    () =>
      filters.isOpenOnly
        ? businesses.filter(({ weekly_hours }) => weekly_hours && isOpenAt(weekly_hours, localTime))
        : null,
    [businesses, filters.isOpenOnly, localTime],
  );
  const results = useMemo(
    () => (openBusinesses ? intersectItems(matches, openBusinesses) : matches),
    [matches, openBusinesses],
  );

  return {
    query,
    filters,
    categories,
    category,
    results,
    /** How many matches Open now excludes because they have no weekly hours. */
    unknownHoursCount: filters.isOpenOnly ? matches.filter(({ weekly_hours }) => !weekly_hours).length : 0,
    nearestFirst,
    localTime,
    updateFilters: (changes: Partial<DirectoryFilters>) =>
      setFilters((current) => ({ ...current, ...changes })),
    selectCategory: useCallback(
      (categoryName: string | null) => setFilters((current) => ({ ...current, categoryName })),
      [],
    ),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
