import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import type { ListName, ListRecords } from '@fingerpost/domain/lists/names';
import type { Store } from './store';

const DATE_SORT_KEYS: { [Name in ListName]?: (record: ListRecords[Name]) => string } = {
  events: (event) => event.starts_at,
  offers: (offer) => offer.valid_to,
  'collection-dates': (collectionDate) => collectionDate.date,
};

/** Returns a list by date where it has one, and otherwise by title. */
export function listRecords<Name extends ListName>(store: Store, listName: Name): ListRecords[Name][] {
  const getSortKey = DATE_SORT_KEYS[listName] ?? LIST_DESCRIPTIONS[listName].getTitle;
  return [...store.getList(listName).values()].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}
