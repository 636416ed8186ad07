import { useState } from 'react';
import type { QueryState } from '@/hooks/useRouteQuery';
import { buildSearchTerms } from '@/lib/search/searchTerms';
import { ScreenList } from '../list/ScreenList';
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

  const totalCount = groups.reduce((sum, { matchCount }) => sum + matchCount, 0);
  const hasSearchText = searchText !== '';

  return (
    <ScreenList
      width="narrow"
      gap="md"
      queries={queries}
      searchKey={searchText}
      minRenderCount={1}
      items={groups}
      // Index keys let a keystroke update the mounted rows instead of replacing them.
      getKey={(_group, index) => index}
      renderItem={({ title, sizeKey, results, matchCount }) => (
        <SearchResultGroup
          title={title}
          results={results}
          hiddenCount={matchCount - results.length}
          onShowMore={() =>
            setGroupSizes({ ...groupSizes, [sizeKey]: results.length + GROUP_SIZE_INCREMENT })
          }
        />
      )}
      header={
        hasSearchText ? <SearchStatus matchCount={totalCount} queries={queries} /> : <SearchSuggestions />
      }
      footer={hasSearchText ? <LibrarySuggestion searchText={searchText} /> : null}
    />
  );
}
