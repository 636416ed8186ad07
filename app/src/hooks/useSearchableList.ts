import type { PublicRecords } from '@fingerpost/domain/lists/names';
import { useEffect, useMemo } from 'react';
import { SEARCH_FIELDS, type SearchableListName } from '@/lib/search/searchFields';
import { createSearchIndex } from '@/lib/search/searchIndex';
import { usePublicList } from './usePublicList';

const NO_RECORDS: never[] = [];

/** Reads a public list with its search index, which is prepared in the background. */
export function useSearchableList<Name extends SearchableListName>(listName: Name) {
  const query = usePublicList(listName);
  const records: PublicRecords[Name][] = query.data ?? NO_RECORDS;
  const index = useMemo(() => createSearchIndex(records, SEARCH_FIELDS[listName]), [records, listName]);
  useEffect(() => index.prepareInBackground(), [index]);
  return { query, records, index };
}
