import { randomUUID } from 'node:crypto';
import { addDays, getToday } from '@fingerpost/domain/time/calendar';
import { getVillageTime } from '@fingerpost/server/services/context';
import { createBooking } from '../../../server/test/support/bookings';
import { createRecord, RECORD_DEFAULTS } from '../../../server/test/support/records';

export { PHOTO } from '../../../server/test/support/photo';

export const CALLER = { name: 'Ann Caller', phone: '02 5550 0123' };

let dayOffset = 400;

export function generateEmail() {
  return `${randomUUID()}@village.example`;
}

export function createMany(count, createItem) {
  return Promise.all(Array.from({ length: count }, (_, index) => createItem(index)));
}

/** Returns a date that no collection has yet, in the future or, with a `direction` of -1, in the past. */
export function reserveDate(server, direction = 1) {
  dayOffset += 7;
  return addDays(getToday(getVillageTime(server.context)), direction * dayOffset);
}

export async function buildRecordValues({ server, staff }, listName) {
  const values = RECORD_DEFAULTS[listName];
  if (listName === 'offers') return { ...values, business_id: (await createRecord(staff, 'businesses')).id };
  return listName === 'collection-dates' ? { slots: 1000, date: reserveDate(server) } : values;
}

export async function createUniqueRecord(actors, listName) {
  return createRecord(actors.staff, listName, await buildRecordValues(actors, listName));
}

export async function createOwnBooking(actors) {
  return createBooking(actors.resident, await createUniqueRecord(actors, 'collection-dates'));
}

export async function createBookedDate(actors) {
  const date = await createUniqueRecord(actors, 'collection-dates');
  await createMany(actors.size, async () =>
    createBooking(await actors.server.signInResident(generateEmail()), date),
  );
  return date;
}
