import * as v from 'valibot';
import { idSchema, versionSchema } from '../schemas/values';
import { carParkList } from './car-park-list';
import { collectionDateList } from './collection-date-list';
import type { Field, ListDescription } from './field';
import { groundList } from './ground-list';
import { businessList, contactList, eventList, noticeList, offerList, serviceList } from './guide-lists';
import type { ListName, ListRecords, ListValues } from './names';
import { replyTemplateList } from './reply-template-list';

export const LIST_DESCRIPTIONS: { [Name in ListName]: ListDescription<ListRecords[Name]> } = {
  businesses: businessList,
  services: serviceList,
  events: eventList,
  offers: offerList,
  'car-parks': carParkList,
  grounds: groundList,
  'collection-dates': collectionDateList,
  contacts: contactList,
  notices: noticeList,
  'reply-templates': replyTemplateList,
};

export function getListFields(listName: ListName): [key: string, field: Field][] {
  return Object.entries(LIST_DESCRIPTIONS[listName].fields);
}

export function getRecordTitle<Name extends ListName>(listName: Name, record: ListRecords[Name]): string {
  return LIST_DESCRIPTIONS[listName].getTitle(record);
}

export function hasOnlyReadings(listName: ListName, values: object): boolean {
  const sentFields = getListFields(listName).filter(([key]) => key in values);
  return sentFields.length > 0 && sentFields.every(([, field]) => field.isReading);
}

/** A create that names its own `id` can be retried without adding a second record. */
export type ListCreate<Name extends ListName> = ListValues<Name> & { id?: string };

export type ListUpdate<Name extends ListName> = ListValues<Name> & { version?: number };

export function buildCreateSchema<Name extends ListName>(listName: Name) {
  const entries = getListFields(listName).map(([key, { schema, defaultValue }]) => [
    key,
    defaultValue === undefined ? schema : v.optional(schema, defaultValue),
  ]);
  const schema: v.GenericSchema = v.object({ ...Object.fromEntries(entries), id: v.optional(idSchema) });
  return schema as v.GenericSchema<ListCreate<Name>>;
}

export function buildUpdateSchema<Name extends ListName>(listName: Name) {
  const entries = getListFields(listName).map(([key, { schema }]) => [key, v.optional(schema)]);
  const schema: v.GenericSchema = v.object({
    ...Object.fromEntries(entries),
    version: v.optional(versionSchema),
  });
  return schema as v.GenericSchema<ListUpdate<Name>>;
}
