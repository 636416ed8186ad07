import { formatCount } from '@fingerpost/domain/text';
import { useState } from 'react';
import { FlatList } from 'react-native';
import type { QueryState } from '@/hooks/useRouteQuery';
import { useScrollReset } from '@/hooks/useScrollReset';
import { buildSearchTerms } from '@/lib/search/searchTerms';
import { spacing } from '@/styles';
import { Callout } from '../base/Callout';
import { EmptyState } from '../base/EmptyState';
import { Stack } from '../base/Layout';
import { Skeleton } from '../base/Skeleton';
import { ResultCount } from '../guide/ResultCount';
import { getScrollProps } from '../screen/Screen';
import { LibrarySuggestion } from './LibrarySuggestion';
import { SearchResultGroup } from './SearchResultGroup';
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
  const listRef = useScrollReset<(typeof groups)[number]>(searchText);

  const totalCount = groups.reduce((sum, { matchCount }) => sum + matchCount, 0);
  const unloadedQueries = queries.filter(({ data }) => data === undefined);
  const isLoading = unloadedQueries.some(({ error }) => !error);

  return (
    <FlatList
      ref={listRef}
      {...getScrollProps(queries, 'narrow', spacing.md)}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={3}
      data={groups}
      keyExtractor={(_group, index) => String(index)}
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
        <Stack gap="sm">
          {unloadedQueries.some(({ error }) => error) && (
            <Callout
              tone="warning"
              message="Part of the guide could not be loaded, so some results may be missing."
            />
          )}
          <ResultCount text={isLoading ? 'Searching…' : formatCount(totalCount, 'result')} />
        </Stack>
      }
      ListEmptyComponent={
        isLoading ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="magnify"
            title="Nothing found in the guide"
            message="Try fewer words, or other ones."
          />
        )
      }
      ListFooterComponent={<LibrarySuggestion searchText={searchText} />}
    />
  );
}
