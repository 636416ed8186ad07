import { usePublicList } from '@/hooks/usePublicList';
import { type SavedKind, useSavedIds } from '@/hooks/useSavedIds';
import { useVillageTime } from '@/hooks/useVillage';
import { RESULT_BUILDERS } from './recordResults';
import type { SearchResult } from './searchRows';

function useSavedResultsOfKind<Kind extends SavedKind>(kind: Kind): SearchResult[] {
  const records = usePublicList(kind).data ?? [];
  const { savedIds } = useSavedIds(kind);
  const time = useVillageTime();
  return records
    .filter(({ id }) => savedIds.includes(id))
    .map((record) => RESULT_BUILDERS[kind](record, time));
}

export function useSavedResults(): SearchResult[] {
  const grounds = useSavedResultsOfKind('grounds');
  const events = useSavedResultsOfKind('events');
  const businesses = useSavedResultsOfKind('businesses');
  return [...grounds, ...events, ...businesses];
}
