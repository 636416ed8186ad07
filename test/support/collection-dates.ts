import { addDays, getToday } from '@fingerpost/domain/time/calendar';
import { getVillageTime } from '@fingerpost/server/services/context';
import { createRecord } from '../../server/test/support/records';

export function getVillageDate(server, daysAhead) {
  return addDays(getToday(getVillageTime(server.context)), daysAhead);
}

export async function createCollectionDate(server, daysAhead, slots = 10) {
  const date = getVillageDate(server, daysAhead);
  return createRecord(await server.signInStaff(), 'collection-dates', { date, slots });
}
