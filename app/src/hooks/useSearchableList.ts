import type { PublicRecords } from '@fingerpost/domain/lists/names';
import { getListIndex } from '@/lib/search/listIndexes';
import type { SearchableListName } from '@/lib/search/searchFields';
import type { SearchIndex } from '@/lib/search/searchIndex';
import { usePublicList } from './usePublicList';
import type { QueryState } from './useRouteQuery';

const NO_RECORDS: never[] = [];

export interface SearchableList<Item> {
  query: QueryState<Item[]>;
  records: Item[];
  index: SearchIndex<Item>;
}

/** Reads a public list with its search index. */
export function useSearchableList<Name extends SearchableListName>(
  listName: Name,
): SearchableList<PublicRecords[Name]> {
  const query = usePublicList(listName);
  const records: PublicRecords[Name][] = query.data ?? NO_RECORDS;
  return { query, records, index: getListIndex(listName, records, query.storedIndex) };
}
