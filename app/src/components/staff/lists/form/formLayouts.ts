import type { ListName, ListValues } from '@fingerpost/domain/lists/names';
import { type FieldGroup, getFieldGroups } from '@fingerpost/domain/lists/record-changes';

/** A card of fields. The key `lat` stands for the pin, and an event's `starts_at` for all of its dates. */
export type FormSection<Key = string> = [title: string, keys: Key[]];

/** The columns of each form at desk width. A phone shows them one after the other. */
const FORM_LAYOUTS: { [Name in ListName]: FormSection<keyof ListValues<Name>>[][] } = {
  businesses: [
    [
      ['About', ['name', 'category', 'description', 'photo_url', 'active']],
      ['Location', ['address', 'lat']],
    ],
    [
      ['Contact', ['phone', 'website']],
      ['Hours', ['weekly_hours', 'hours']],
    ],
  ],
  services: [
    [['About', ['name', 'category', 'description', 'eligibility']]],
    [['Contact', ['phone', 'email', 'hours']]],
  ],
  events: [
    [['About', ['title', 'venue', 'description', 'image_url']]],
    [['When', ['starts_at', 'published']]],
  ],
  offers: [
    [['Offer', ['business_id', 'title', 'terms']]],
    [['When', ['valid_from', 'valid_to', 'published']]],
  ],
  'car-parks': [
    [['Details', ['name', 'capacity', 'note', 'external_id', 'closed']]],
    [['Location', ['lat']]],
  ],
  grounds: [[['Details', ['name', 'status', 'note', 'next_inspection_at']]]],
  'collection-dates': [[['Details', ['date', 'slots']]]],
  contacts: [[['Details', ['label', 'phone', 'email', 'hours', 'after_hours']]]],
  notices: [[['Message', ['title', 'body', 'urgent']]], [['When', ['starts_at', 'ends_at']]]],
  'reply-templates': [[['Details', ['title', 'body', 'status']]]],
};

export function getFormLayout(listName: ListName): FormSection[][] {
  return FORM_LAYOUTS[listName];
}

export function getFormGroups(listName: ListName): FieldGroup[] {
  const layoutKeys = getFormLayout(listName)
    .flat()
    .flatMap(([, keys]) => keys);
  return getFieldGroups(listName).filter(({ keys }) => layoutKeys.includes(keys[0]));
}

export function getFormWidth(listName: ListName) {
  return FORM_LAYOUTS[listName].length > 1 ? 'wide' : 'narrow';
}
