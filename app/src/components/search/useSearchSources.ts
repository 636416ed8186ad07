import { useEffect } from 'react';
import { useSearchableList } from '@/hooks/useSearchableList';
import { useVillageTime } from '@/hooks/useVillage';
import type { SearchTerm } from '@/lib/search/matching';
import type { SearchableListName } from '@/lib/search/searchFields';
import type { SearchIndex } from '@/lib/search/searchIndex';
import { taskIndex } from './appTasks';
import { RESULT_BUILDERS } from './recordResults';
import type { SearchResult } from './searchRows';

/** One group of Search's results. */
export interface SearchSource {
  title: string;
  index: SearchIndex<unknown>;
  findResults(
    terms: SearchTerm[],
    limit: number,
  ): { results: SearchResult[]; matchCount: number; bestRank: number };
}

function createSearchSource<Item>(
  title: string,
  index: SearchIndex<Item>,
  buildResult: (item: Item) => SearchResult,
): SearchSource {
  return {
    title,
    index,
    findResults(terms, limit) {
      const { items, bestRank } = index.findMatches(terms);
      return { results: items.slice(0, limit).map(buildResult), matchCount: items.length, bestRank };
    },
  };
}

function useListSource<Name extends SearchableListName>(listName: Name, title: string) {
  const { query, index } = useSearchableList(listName);
  const time = useVillageTime();
  return {
    query,
    source: createSearchSource(title, index, (record) => RESULT_BUILDERS[listName](record, time)),
  };
}

const taskSource = createSearchSource('In this app', taskIndex, (task) => task);

export function useSearchSources() {
  useEffect(() => void taskIndex.buildInBackground(), []);
  const lists = [
    useListSource('businesses', 'Businesses'),
    useListSource('events', 'Events'),
    useListSource('services', 'Community services'),
    useListSource('offers', 'Offers'),
    useListSource('grounds', 'Grounds'),
    useListSource('car-parks', 'Car parks'),
    useListSource('contacts', 'Council contacts'),
  ];
  return {
    queries: lists.map(({ query }) => query),
    sources: [taskSource, ...lists.map(({ source }) => source)],
  };
}
