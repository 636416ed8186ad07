import { randomUUID } from 'node:crypto';
import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import type { ListName, ListRecords } from '@fingerpost/domain/lists/names';
import { getStateAfterEdit } from '@fingerpost/domain/rules/car-park-edits';
import { checkDateEdit } from '@fingerpost/domain/rules/collection-date-edits';
import { assertAllowed } from '@fingerpost/server/errors';
import type { MemoryContext } from './store';

type SaveRule<Item> = (values: Partial<Item>, previous: Item | null, now: string) => Partial<Item> | void;

const SAVE_RULES: { [Name in ListName]?: SaveRule<ListRecords[Name]> } = {
  'car-parks': getStateAfterEdit,
  'collection-dates': (values, previous) =>
    previous ? assertAllowed(checkDateEdit(previous, values, previous.booked > 0)) : { booked: 0 },
};

/** Creates a record, or updates `previous`. */
export function saveRecord<Name extends ListName>(
  { store, clock }: MemoryContext,
  listName: Name,
  values: object,
  previous: ListRecords[Name] | null = null,
): ListRecords[Name] {
  const now = clock.getTime().toISOString();
  const derivedValues = SAVE_RULES[listName]?.(values, previous, now) ?? {};
  const version = (previous?.version ?? 0) + 1;
  const record = {
    id: randomUUID(),
    ...previous,
    ...values,
    ...derivedValues,
    version,
    updated_at: now,
  } as ListRecords[Name];
  assertAllowed(LIST_DESCRIPTIONS[listName].checkRecord?.(record));
  store.getList(listName).set(record.id, record);
  return record;
}
