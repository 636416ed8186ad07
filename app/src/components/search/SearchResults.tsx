import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigate } from '@/hooks/useNavigate';
import type { QueryState } from '@/hooks/useRouteQuery';
import { useVillage } from '@/hooks/useVillage';
import { useVisibleResultCount } from '@/hooks/useVisibleResultCount';
import { buildSearchTerms } from '@/lib/search/searchTerms';
import { spacing } from '@/styles';
import { Card } from '../base/Card';
import { ListRow } from '../base/ListRow';
import { ScreenList } from '../list/ScreenList';
import { SUGGESTED_TASKS } from './appTasks';
import { SearchRowCard } from './SearchRowCard';
import { buildLibraryRow, listGroupRows, type SearchResult, type SearchRow } from './searchRows';
import { SearchStatus } from './SearchStatus';
import type { SearchSource } from './useSearchSources';

const INITIAL_GROUP_SIZE = 3;
const GROUP_SIZE_INCREMENT = 20;
// Includes a row's share of its group's heading.
const TYPICAL_ROW_HEIGHT = 88;

export interface SearchResultsProps {
  searchText: string;
  sources: SearchSource[];
  savedResults: SearchResult[];
  queries: QueryState<unknown>[];
}

/** Returns the rows that show before anything is typed. */
function listSuggestionRows(savedResults: SearchResult[]): SearchRow[] {
  return [
    { title: 'Saved', results: savedResults },
    { title: 'Shortcuts', results: SUGGESTED_TASKS },
  ].flatMap(listGroupRows);
}

function NothingSaved() {
  return (
    <Card style={styles.hint}>
      <ListRow
        icon="heart-outline"
        title="Nothing saved yet"
        subtitle="Tap the heart on a business, event or ground to keep it here. No account needed."
      />
    </Card>
  );
}

export function SearchResults({ searchText, sources, savedResults, queries }: SearchResultsProps) {
  const { navigateTo } = useNavigate();
  const hasLibrary = useVillage().library.mode !== 'none';
  const visibleRowCount = useVisibleResultCount(TYPICAL_ROW_HEIGHT);
  const [groupSizes, setGroupSizes] = useState<Record<string, number>>({});
  // The key includes the search text, so that a new search collapses every group.
  const getSizeKey = (groupTitle: string) => `${groupTitle}:${searchText}`;
  const getGroupSize = (groupTitle: string) => groupSizes[getSizeKey(groupTitle)] ?? INITIAL_GROUP_SIZE;

  function handlePress(row: SearchRow): void {
    if ('target' in row) return navigateTo(...row.target);
    const size = getGroupSize(row.groupTitle) + GROUP_SIZE_INCREMENT;
    setGroupSizes({ ...groupSizes, [getSizeKey(row.groupTitle)]: size });
  }

  const terms = buildSearchTerms(
    searchText,
    sources.map(({ index }) => index),
  );
  const matchGroups = sources
    .map(({ title, findResults }) => ({ title, ...findResults(terms, getGroupSize(title)) }))
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => first.bestRank - second.bestRank);
  const totalCount = matchGroups.reduce((sum, { matchCount }) => sum + matchCount, 0);

  const content =
    searchText === ''
      ? {
          items: listSuggestionRows(savedResults),
          footer: savedResults.length === 0 ? <NothingSaved /> : null,
        }
      : {
          header: <SearchStatus matchCount={totalCount} queries={queries} />,
          items: [
            ...matchGroups.flatMap(listGroupRows),
            ...(hasLibrary ? [buildLibraryRow(searchText)] : []),
          ],
        };

  return (
    <ScreenList
      {...content}
      width="narrow"
      queries={queries}
      searchKey={searchText}
      minRenderCount={visibleRowCount}
      // Index keys let a keystroke update the mounted rows instead of replacing them.
      getKey={(_row, index) => index}
      renderItem={(row) => <SearchRowCard row={row} onPress={handlePress} />}
    />
  );
}

const styles = StyleSheet.create({ hint: { marginTop: spacing.sm, padding: spacing.sm + spacing.xs } });
