import { useState } from 'react';
import { FlatList } from 'react-native';
import { useResultListProps } from '@/hooks/useResultListProps';
import type { QueryState } from '@/hooks/useRouteQuery';
import { buildSearchTerms } from '@/lib/search/searchTerms';
import { spacing } from '@/styles';
import { getScrollProps } from '../screen/Screen';
import { LibrarySuggestion } from './LibrarySuggestion';
import { SearchResultGroup } from './SearchResultGroup';
import { SearchStatus } from './SearchStatus';
import { SearchSuggestions } from './SearchSuggestions';
import type { SearchSource } from './useSearchSources';

const INITIAL_GROUP_SIZE = 3;
const GROUP_SIZE_INCREMENT = 20;

interface SearchResultsProps {
  searchText: string;
  sources: SearchSource[];
  queries: QueryState<unknown>[];
}

export function SearchResults({ searchText, sources, queries }: SearchResultsProps) {
  // Keyed by search text too, so that a new search collapses every group.
  const [groupSizes, setGroupSizes] = useState<Record<string, number>>({});
  const terms = buildSearchTerms(
    searchText,
    sources.map(({ index }) => index),
  );
  const groups = sources
    .map(({ title, findResults }) => {
      const sizeKey = `${title}:${searchText}`;
      return { title, sizeKey, ...findResults(terms, groupSizes[sizeKey] ?? INITIAL_GROUP_SIZE) };
    })
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => first.bestRank - second.bestRank);
  const resultListProps = useResultListProps<(typeof groups)[number]>(searchText);

  const totalCount = groups.reduce((sum, { matchCount }) => sum + matchCount, 0);
  const hasSearchText = searchText !== '';

  return (
    <FlatList
      {...getScrollProps(queries, 'narrow', spacing.md)}
      {...resultListProps}
      initialNumToRender={1}
      data={groups}
      renderItem={({ item: { title, sizeKey, results, matchCount } }) => (
        <SearchResultGroup
          title={title}
          results={results}
          hiddenCount={matchCount - results.length}
          onShowMore={() =>
            setGroupSizes({ ...groupSizes, [sizeKey]: results.length + GROUP_SIZE_INCREMENT })
          }
        />
      )}
      ListHeaderComponent={
        hasSearchText ? <SearchStatus matchCount={totalCount} queries={queries} /> : <SearchSuggestions />
      }
      ListFooterComponent={hasSearchText ? <LibrarySuggestion searchText={searchText} /> : null}
    />
  );
}
