import { useState } from 'react';
import type { QueryState } from '@/hooks/useRouteQuery';
import { useVisibleResultCount } from '@/hooks/useVisibleResultCount';
import { buildSearchTerms } from '@/lib/search/searchTerms';
import { Card } from '../base/Card';
import { ListRow } from '../base/ListRow';
import { ScreenList } from '../list/ScreenList';
import { SUGGESTED_TASKS } from './appTasks';
import { LibrarySuggestion } from './LibrarySuggestion';
import { type ResultGroup, SearchResultGroup } from './SearchResultGroup';
import type { SearchResult } from './SearchResultRow';
import { SearchStatus } from './SearchStatus';
import type { SearchSource } from './useSearchSources';

const INITIAL_GROUP_SIZE = 3;
const GROUP_SIZE_INCREMENT = 20;
const TYPICAL_GROUP_HEIGHT = 300;

export interface SearchResultsProps {
  searchText: string;
  sources: SearchSource[];
  savedResults: SearchResult[];
  queries: QueryState<unknown>[];
}

/** Returns the groups that show before anything is typed. */
function listSuggestionGroups(savedResults: SearchResult[]): ResultGroup[] {
  return [
    { title: 'Saved', results: savedResults },
    { title: 'Shortcuts', results: SUGGESTED_TASKS },
  ].filter(({ results }) => results.length > 0);
}

function NothingSaved() {
  return (
    <Card>
      <ListRow
        icon="heart-outline"
        title="Nothing saved yet"
        subtitle="Tap the heart on a business, event or ground to keep it here. No account needed."
      />
    </Card>
  );
}

export function SearchResults({ searchText, sources, savedResults, queries }: SearchResultsProps) {
  // Keyed by search text too, so that a new search collapses every group.
  const [groupSizes, setGroupSizes] = useState<Record<string, number>>({});
  const visibleGroupCount = useVisibleResultCount(TYPICAL_GROUP_HEIGHT);
  const terms = buildSearchTerms(
    searchText,
    sources.map(({ index }) => index),
  );
  const matchGroups = sources
    .map(({ title, findResults }) => {
      const sizeKey = `${title}:${searchText}`;
      const size = groupSizes[sizeKey] ?? INITIAL_GROUP_SIZE;
      const onShowMore = () => setGroupSizes({ ...groupSizes, [sizeKey]: size + GROUP_SIZE_INCREMENT });
      return { title, onShowMore, ...findResults(terms, size) };
    })
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => first.bestRank - second.bestRank);
  const totalCount = matchGroups.reduce((sum, { matchCount }) => sum + matchCount, 0);

  const content =
    searchText === ''
      ? {
          items: listSuggestionGroups(savedResults),
          footer: savedResults.length === 0 ? <NothingSaved /> : null,
        }
      : {
          header: <SearchStatus matchCount={totalCount} queries={queries} />,
          items: matchGroups,
          footer: <LibrarySuggestion searchText={searchText} />,
        };

  return (
    <ScreenList<ResultGroup>
      {...content}
      width="narrow"
      gap="md"
      queries={queries}
      searchKey={searchText}
      minRenderCount={visibleGroupCount}
      // Index keys let a keystroke update the mounted rows instead of replacing them.
      getKey={(_group, index) => index}
      renderItem={(group) => <SearchResultGroup group={group} />}
    />
  );
}
