import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { getVillageTime } from '@fingerpost/server/services/context';
import { buildSampleBookings } from '../sample/bookings';
import { buildSampleLists } from '../sample/lists';
import { renderSamplePictures } from '../sample/pictures';
import { buildSampleReports, renderSamplePhoto } from '../sample/reports';
import { TEST_LOGINS } from '../sample/village';
import { insertBooking } from './booking-routes';
import { insertReport } from './report-routes';
import { type MemoryContext, upsertProfile } from './store';

export async function seedStore(context: MemoryContext): Promise<void> {
  const { store, clock } = context;
  const lists = buildSampleLists(getVillageTime(context));
  const photo = await renderSamplePhoto();
  upsertProfile(context, TEST_LOGINS.staff).role = 'staff';

  for (const listName of LIST_NAMES) {
    for (const record of lists[listName]) store.getList(listName).set(record.id, record);
  }
  // Widths ascend, so the largest of each picture remains.
  for (const { id, data } of await renderSamplePictures()) store.pictures.set(id, data);
  for (const { email, ...booking } of buildSampleBookings(lists['collection-dates'])) {
    insertBooking(context, { ...booking, user_id: upsertProfile(context, email).id });
  }
  for (const { reporter, row, history } of buildSampleReports(clock.getTime().toISOString())) {
    if (reporter === 'caller') continue;
    if (row.photo_path) store.photos.set(row.id, photo);
    insertReport(context, { ...row, history, user_id: upsertProfile(context, TEST_LOGINS[reporter]).id });
  }
}
