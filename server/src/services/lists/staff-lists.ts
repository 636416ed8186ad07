import {
  hasOnlyReadings,
  LIST_DESCRIPTIONS,
  type ListCreate,
  type ListUpdate,
} from '@fingerpost/domain/lists/descriptions';
import type { ListName, ListRecords } from '@fingerpost/domain/lists/names';
import {
  type FieldGroup,
  findChangedGroups,
  formatGroupLabels,
} from '@fingerpost/domain/lists/record-changes';
import type { Profile } from '@fingerpost/domain/records/account';
import type { Executor, Transaction } from '../../db/executor';
import { recordActivity } from '../../db/queries/activity';
import {
  deleteListRecord,
  findListRecord,
  findListRecords,
  insertListRecords,
  updateListRecord,
} from '../../db/queries/list-records';
import { assertAllowed, assertCurrentVersion, createNotFoundError, ServiceError } from '../../errors';
import { collectionDateHooks } from '../bookings/collection-date-hooks';
import type { ServiceContext } from '../context';
import { groundHooks } from '../grounds/ground-hooks';
import { carParkHooks } from '../parking/car-park-hooks';
import type { ListHooks } from './list-hooks';

const LIST_HOOKS: { [Name in ListName]?: ListHooks<ListRecords[Name]> } = {
  'car-parks': carParkHooks,
  grounds: groundHooks,
  'collection-dates': collectionDateHooks,
};

export function createStaffListService<Name extends ListName>(context: ServiceContext, listName: Name) {
  type Item = ListRecords[Name];
  const { database } = context;
  const { singular, getTitle, checkRecord } = LIST_DESCRIPTIONS[listName];
  const hooks: ListHooks<Item> = LIST_HOOKS[listName] ?? {};

  async function requireRecord(executor: Executor, id: string, options?: { lock: boolean }): Promise<Item> {
    const record = await findListRecord(executor, listName, id, options);
    if (!record) throw createNotFoundError(singular);
    return record;
  }

  function logChange(
    transaction: Transaction,
    verb: string,
    record: Item,
    changes: FieldGroup[] = [],
  ): Promise<void> {
    const detail = changes.length > 0 ? ` (${formatGroupLabels(changes)})` : '';
    const summary = `${verb} the ${singular} “${getTitle(record)}”${detail}`;
    return recordActivity(transaction, [{ subject_type: listName, subject_id: record.id, summary }]);
  }

  /** For a create, the result lacks the columns that the database fills in. */
  async function prepareRecord(
    transaction: Transaction,
    values: object,
    previous: Item | null,
  ): Promise<Item> {
    assertAllowed(checkRecord?.({ ...previous, ...values } as Item));
    const storedValues = (await hooks.beforeSave?.(context, transaction, values, previous)) ?? values;
    return { ...previous, ...storedValues } as Item;
  }

  function acceptRetry(record: Item, values: object): Item {
    if (findChangedGroups(listName, record, values).length === 0) return record;
    const message = `This ${singular} was already added, with other details. Open it from the list to change them.`;
    throw new ServiceError('conflict', 'id_in_use', message);
  }

  return {
    listRecords: () => findListRecords(database, listName),

    getRecord: (id: string) => requireRecord(database, id),

    createRecord: (actor: Profile, values: ListCreate<Name>) =>
      database.runTransaction(actor, async (transaction) => {
        const existing = values.id && (await findListRecord(transaction, listName, values.id));
        if (existing) return acceptRetry(existing, values);
        const prepared = await prepareRecord(transaction, values, null);
        const [record] = (await insertListRecords(transaction, listName, [prepared])) as [Item];
        await hooks.afterSave?.(context, transaction, record, null);
        await logChange(transaction, 'Added', record);
        return record;
      }),

    updateRecord: (actor: Profile, id: string, { version, ...values }: ListUpdate<Name>) =>
      database.runTransaction(actor, async (transaction): Promise<Item> => {
        const previous = await requireRecord(transaction, id, { lock: true });
        assertCurrentVersion(previous, version);
        const prepared = await prepareRecord(transaction, values, previous);
        const record = hasOnlyReadings(listName, values)
          ? prepared
          : { ...prepared, version: previous.version + 1, updated_at: transaction.now };
        await updateListRecord(transaction, listName, record);
        await hooks.afterSave?.(context, transaction, record, previous);
        await logChange(transaction, 'Edited', record, findChangedGroups(listName, previous, record));
        return record;
      }),

    deleteRecord: (actor: Profile, id: string) =>
      database.runTransaction(actor, async (transaction) => {
        const record = await requireRecord(transaction, id, { lock: true });
        await hooks.beforeDelete?.(context, transaction, record);
        await deleteListRecord(transaction, listName, id);
        await logChange(transaction, 'Deleted', record);
      }),
  };
}
