import type { PublicRecords } from '@fingerpost/domain/lists/names';
import { SEARCH_FIELDS, type SearchableListName } from './searchFields';
import { createSearchIndex, type SearchIndex } from './searchIndex';

const indexesByRecords = new WeakMap<object, SearchIndex<unknown>>();

/** Returns the index of `records`, which every screen that searches the same array shares, and starts its build. */
export function getListIndex<Name extends SearchableListName>(
  listName: Name,
  records: PublicRecords[Name][],
): SearchIndex<PublicRecords[Name]> {
  let index = indexesByRecords.get(records);
  if (!index) {
    index = createSearchIndex(records, SEARCH_FIELDS[listName]);
    void index.buildInBackground();
    indexesByRecords.set(records, index);
  }
  return index as SearchIndex<PublicRecords[Name]>;
}
