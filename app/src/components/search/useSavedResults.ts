import { usePublicList } from '@/hooks/usePublicList';
import { type SavedKind, useSavedIds } from '@/hooks/useSavedIds';
import { useVillageTime } from '@/hooks/useVillage';
import { Card } from '../base/Card';
import { Stack } from '../base/Layout';
import { ListRow } from '../base/ListRow';
import { SUGGESTED_TASKS } from './appTasks';
import { RESULT_BUILDERS } from './recordResults';
import { type SearchResult, SearchResultGroup } from './SearchResultGroup';

function useSavedResults<Kind extends SavedKind>(kind: Kind): SearchResult[] {
  const records = usePublicList(kind).data ?? [];
  const { savedIds } = useSavedIds(kind);
  const time = useVillageTime();
  return records
    .filter(({ id }) => savedIds.includes(id))
    .map((record) => RESULT_BUILDERS[kind](record, time));
}

/** What Search shows before anything is typed. */
export function SearchSuggestions() {
  const savedResults = [
    ...useSavedResults('grounds'),
    ...useSavedResults('events'),
    ...useSavedResults('businesses'),
  ];
  return (
    <Stack>
      {savedResults.length > 0 && <SearchResultGroup title="Saved" results={savedResults} />}
      <SearchResultGroup title="Shortcuts" results={SUGGESTED_TASKS} />
      {savedResults.length === 0 && (
        <Card>
          <ListRow
            icon="heart-outline"
            title="Nothing saved yet"
            subtitle="Tap the heart on a business, event or ground to keep it here. No account needed."
          />
        </Card>
      )}
    </Stack>
  );
}
