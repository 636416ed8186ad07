import { randomUUID } from 'node:crypto';
import { buildCreateSchema } from '@fingerpost/domain/lists/descriptions';
import type { ListName, ListRecords } from '@fingerpost/domain/lists/names';
import { addDays, getToday, toTimestamp, type VillageTime } from '@fingerpost/domain/time/calendar';
import { parse } from 'valibot';
import { SAMPLE_BUSINESSES } from './businesses';
import {
  SAMPLE_CAR_PARKS,
  SAMPLE_CONTACTS,
  SAMPLE_GROUNDS,
  SAMPLE_REPLY_TEMPLATES,
  SAMPLE_SERVICES,
} from './council';
import { EVENT_DRAWINGS, SHOPFRONT_DRAWINGS } from './drawings';
import { SAMPLE_EVENTS } from './events';
import { toCoordinates } from './geography';
import { SAMPLE_OFFERS } from './offers';
import { getPictureUrl } from './pictures';

export type SampleLists = { [Name in ListName]: ListRecords[Name][] };

export const COLLECTION_DAY_OFFSETS = [-24, 0, 4, 11, 18, 25, 32] as const;

const HIDDEN_BUSINESSES = [
  { name: 'Wharf Street Framing', category: 'Shops', address: '90 Ferry Road' },
  { name: 'Juniper Wine Cellar', category: 'Groceries', address: '36 Banksia Avenue' },
  {
    name: 'Video Village',
    category: 'Shops',
    address: '2 Market Lane',
    ...toCoordinates([-600, -150]),
    active: false,
  },
];

/** Builds every staff list of the sample village, with dates relative to `time`. */
export function buildSampleLists(time: VillageTime): SampleLists {
  const now = time.now.toISOString();
  const getDate = (dayOffset: number) => addDays(getToday(time), dayOffset);
  const getTimestamp = (dayOffset: number, clockTime = '00:00') =>
    toTimestamp(getDate(dayOffset), clockTime, time.timeZone);

  /** Validates `values` as a staff edit would, then adds the columns that staff do not edit. */
  function buildRecord<Name extends ListName>(
    listName: Name,
    values: object,
    columns?: Partial<ListRecords[Name]>,
  ) {
    return {
      id: randomUUID(),
      version: 1,
      updated_at: now,
      ...parse(buildCreateSchema(listName), values),
      ...columns,
    } as ListRecords[Name];
  }

  const businesses = SAMPLE_BUSINESSES.map((business, index) =>
    // One index in seven is out of range, which leaves that business without a picture.
    buildRecord('businesses', { ...business, photo_url: getPictureUrl(SHOPFRONT_DRAWINGS[index % 7]) }),
  );

  return {
    businesses: [...businesses, ...HIDDEN_BUSINESSES.map((business) => buildRecord('businesses', business))],
    offers: SAMPLE_OFFERS.map(([businessName, title, terms, firstDayOffset, lastDayOffset]) =>
      buildRecord('offers', {
        business_id: businesses.find(({ name }) => name === businessName)?.id,
        title,
        terms,
        valid_from: getDate(firstDayOffset),
        valid_to: getDate(lastDayOffset),
      }),
    ),
    events: SAMPLE_EVENTS.map(({ dayOffset, duration, scene, ...event }) =>
      buildRecord('events', {
        ...event,
        image_url: getPictureUrl(scene && EVENT_DRAWINGS[scene]),
        ...(typeof duration === 'number'
          ? { all_day: true, starts_at: getTimestamp(dayOffset), ends_at: getTimestamp(dayOffset + duration) }
          : {
              starts_at: getTimestamp(dayOffset, duration[0]),
              ends_at: getTimestamp(dayOffset, duration[1]),
            }),
      }),
    ),
    'car-parks': SAMPLE_CAR_PARKS.map(({ position, free_spaces, ...carPark }) =>
      buildRecord(
        'car-parks',
        { ...carPark, ...toCoordinates(position) },
        { free_spaces, reported_at: now, feed_closed: false },
      ),
    ),
    grounds: SAMPLE_GROUNDS.map((ground) =>
      buildRecord(
        'grounds',
        { ...ground, next_inspection_at: ground.status === 'closed' ? getTimestamp(1, '07:00') : null },
        { updated_by: null },
      ),
    ),
    'collection-dates': COLLECTION_DAY_OFFSETS.map((dayOffset) =>
      buildRecord('collection-dates', { date: getDate(dayOffset), slots: 8 }, { booked: 0 }),
    ),
    notices: [
      buildRecord('notices', {
        title: 'Church Street is closed for resurfacing',
        body: 'Between Wattle Street and Market Lane. Use Ferry Road instead.',
        starts_at: getTimestamp(-1),
        ends_at: getTimestamp(3, '17:00'),
      }),
    ],
    services: SAMPLE_SERVICES.map((service) => buildRecord('services', service)),
    contacts: SAMPLE_CONTACTS.map((contact) => buildRecord('contacts', contact)),
    'reply-templates': SAMPLE_REPLY_TEMPLATES.map((template) => buildRecord('reply-templates', template)),
  };
}
