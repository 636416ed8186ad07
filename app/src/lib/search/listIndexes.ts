import type { PublicListName, PublicRecords } from '@fingerpost/domain/lists/names';
import type { TaggedReply } from '../apiClient';
import type { InvertedIndex } from './invertedIndex';
import { isSearchableList, SEARCH_FIELDS, type SearchableListName } from './searchFields';
import { createSearchIndex, type SearchIndex } from './searchIndex';

// A shorter list is indexed within a frame or two.
const MIN_LENGTH_FOR_STORED_INDEX = 200;

export interface ListReply<Item> extends TaggedReply<Item[]> {
  invertedIndex?: InvertedIndex;
}

const indexesByRecords = new WeakMap<object, SearchIndex<unknown>>();

/** Returns the index of `records`, which every screen that searches the same array shares, and starts its build. */
export function getListIndex<Name extends SearchableListName>(
  listName: Name,
  records: PublicRecords[Name][],
  storedIndex?: InvertedIndex,
): SearchIndex<PublicRecords[Name]> {
  let index = indexesByRecords.get(records);
  if (!index) {
    index = createSearchIndex(records, SEARCH_FIELDS[listName], storedIndex);
    void index.buildInBackground();
    indexesByRecords.set(records, index);
  }
  return index as SearchIndex<PublicRecords[Name]>;
}

/** Adds its index to the reply of a long list, so that a later launch restores the index instead of building it. */
export async function attachIndex<Name extends PublicListName>(
  listName: Name,
  reply: ListReply<PublicRecords[Name]>,
): Promise<ListReply<PublicRecords[Name]>> {
  if (!isSearchableList(listName) || reply.value.length < MIN_LENGTH_FOR_STORED_INDEX) return reply;
  const records = reply.value as PublicRecords[typeof listName][];
  const invertedIndex = await getListIndex(listName, records, reply.invertedIndex).buildInBackground();
  // An unchanged reply keeps its identity, so that it is not stored again.
  return invertedIndex === reply.invertedIndex ? reply : { ...reply, invertedIndex };
}
