import { LIST_NAMES, type ListName, type ListRecords } from '@fingerpost/domain/lists/names';
import type { VersionedRecord } from '@fingerpost/domain/records/common';
import type { Business, Offer } from '@fingerpost/domain/records/guide';
import type { EntitySchema } from 'typeorm';
import { collectionDateEntity } from '../entities/bookings';
import { replyTemplateEntity } from '../entities/desk';
import { groundEntity } from '../entities/grounds';
import {
  businessEntity,
  contactEntity,
  eventEntity,
  noticeEntity,
  offerEntity,
  serviceEntity,
} from '../entities/guide';
import { carParkEntity } from '../entities/parking';
import type { Executor, Transaction } from '../executor';

const LIST_TABLES: { [Name in ListName]: { entity: EntitySchema<ListRecords[Name]>; orderBy: string } } = {
  businesses: { entity: businessEntity, orderBy: 'lower(name)' },
  services: { entity: serviceEntity, orderBy: 'lower(category), lower(name)' },
  events: { entity: eventEntity, orderBy: 'starts_at, title' },
  offers: { entity: offerEntity, orderBy: 'valid_to, title' },
  'car-parks': { entity: carParkEntity, orderBy: 'lower(name)' },
  grounds: { entity: groundEntity, orderBy: 'lower(name)' },
  'collection-dates': { entity: collectionDateEntity, orderBy: 'date' },
  contacts: { entity: contactEntity, orderBy: 'after_hours, lower(label)' },
  notices: { entity: noticeEntity, orderBy: 'urgent DESC, starts_at DESC' },
  'reply-templates': { entity: replyTemplateEntity, orderBy: 'lower(title)' },
};

export function getListTableName(listName: ListName): string {
  return LIST_TABLES[listName].entity.options.name;
}

export function findListRecords<Name extends ListName>({ manager }: Executor, listName: Name) {
  // Rows already have the record's shape, and hydrating thousands of entities would dominate the request.
  return manager.query<ListRecords[Name][]>(
    `SELECT * FROM ${getListTableName(listName)} ORDER BY ${LIST_TABLES[listName].orderBy}, id`,
  );
}

export function findListRecord<Name extends ListName>(
  { manager }: Executor,
  listName: Name,
  id: string,
  { lock = false } = {},
) {
  const query = manager
    .createQueryBuilder<ListRecords[Name]>(LIST_TABLES[listName].entity, 'record')
    .where({ id });
  return (lock ? query.setLock('for_no_key_update') : query).getOne();
}

export async function findEmptyLists({ manager }: Executor): Promise<ListName[]> {
  const columns = LIST_NAMES.map(
    (listName) => `EXISTS (SELECT FROM ${getListTableName(listName)}) AS "${listName}"`,
  );
  const [hasRecords] = await manager.query<[Record<ListName, boolean>]>(`SELECT ${columns.join(', ')}`);
  return LIST_NAMES.filter((listName) => !hasRecords[listName]);
}

export function findOffersWithBusiness({ manager }: Executor) {
  return manager.query<(Offer & { business: Business })[]>(
    `SELECT offers.*, to_json(businesses) AS business
     FROM offers JOIN businesses ON businesses.id = business_id
     ORDER BY ${LIST_TABLES.offers.orderBy}, offers.id`,
  );
}

export async function insertListRecords<Name extends ListName>(
  { manager, now }: Transaction,
  listName: Name,
  records: object[],
): Promise<ListRecords[Name][]> {
  const { raw } = await manager
    .createQueryBuilder()
    .insert()
    .into<VersionedRecord>(getListTableName(listName))
    .values(records.map((values) => ({ ...values, updated_at: now })))
    .returning('*')
    .updateEntity(false)
    .execute();
  return raw ?? [];
}

export async function updateListRecord(
  { manager }: Transaction,
  listName: ListName,
  { id, ...values }: VersionedRecord,
): Promise<void> {
  await manager.update(getListTableName(listName), { id }, values);
}

export async function deleteListRecord(
  { manager }: Transaction,
  listName: ListName,
  id: string,
): Promise<void> {
  await manager.delete(getListTableName(listName), { id });
}
