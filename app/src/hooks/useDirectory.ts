import type { PublicBusiness } from '@fingerpost/domain/records/guide';
import { groupByCategory } from '@fingerpost/domain/rules/categories';
import { isOpenAt } from '@fingerpost/domain/rules/opening-hours';
import { useCallback, useMemo, useState } from 'react';
import { createStore } from '@/lib/store';
import { useLocalTime } from './useLocalTime';
import { useNearestFirst } from './useNearestFirst';
import { useSavedIds } from './useSavedIds';
import type { SearchableList } from './useSearchableList';

interface DirectoryFilters {
  categoryName: string | null;
  isOpenOnly: boolean;
  isSavedOnly: boolean;
}

const NO_FILTERS: DirectoryFilters = {
  categoryName: null,
  isOpenOnly: false,
  isSavedOnly: false,
};

export type DirectoryState = ReturnType<typeof useDirectory>;

/** The Directory's state. The search text is in a store, so that a keystroke re-renders only its readers. */
export function useDirectory({ query, records: businesses, index }: SearchableList<PublicBusiness>) {
  const [searchTextStore] = useState(() => createStore(''));
  const [filters, setFilters] = useState(NO_FILTERS);
  const { savedIds } = useSavedIds('businesses');
  const nearestFirst = useNearestFirst(businesses);
  const localTime = useLocalTime();

  const categories = useMemo(() => groupByCategory(businesses), [businesses]);
  const openBusinesses = useMemo(
    () =>
      filters.isOpenOnly
        ? businesses.filter(({ weekly_hours }) => weekly_hours && isOpenAt(weekly_hours, localTime))
        : null,
    [businesses, filters.isOpenOnly, localTime],
  );

  return {
    query,
    businesses,
    index,
    searchTextStore,
    filters,
    categories,
    category: categories.find(({ name }) => name === filters.categoryName),
    savedIds,
    /** Null unless Open now is selected. */
    openBusinesses,
    nearestFirst,
    localTime,
    updateFilters: (changes: Partial<DirectoryFilters>) =>
      setFilters((current) => ({ ...current, ...changes })),
    selectCategory: useCallback(
      (categoryName: string | null) => setFilters((current) => ({ ...current, categoryName })),
      [],
    ),
    clearFilters() {
      searchTextStore.setState('');
      setFilters(NO_FILTERS);
    },
  };
}
