import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { recordActivity } from '@fingerpost/server/db/queries/activity';
import { insertListRecords } from '@fingerpost/server/db/queries/list-records';
import { insertPictures } from '@fingerpost/server/db/queries/pictures';
import { grantStaffRole } from '@fingerpost/server/services/account/staff-members';
import { getVillageTime, type ServiceContext } from '@fingerpost/server/services/context';
import { seedBookings } from './bookings';
import { buildSampleLists } from './lists';
import { seedParkingHistory } from './parking-history';
import { renderSamplePictures } from './pictures';
import { seedReports } from './reports';
import { TEST_LOGINS } from './village';

export async function seedSampleVillage(context: ServiceContext): Promise<void> {
  const lists = buildSampleLists(getVillageTime(context));
  const pictures = await renderSamplePictures();

  await context.database.runTransaction(null, async (transaction) => {
    await grantStaffRole(transaction, TEST_LOGINS.staff);
    const colleague = await grantStaffRole(transaction, TEST_LOGINS.colleague);
    await insertPictures(transaction, pictures);
    for (const listName of LIST_NAMES) await insertListRecords(transaction, listName, lists[listName]);
    await seedReports(transaction, colleague);
    await seedBookings(transaction, lists['collection-dates']);
    await recordActivity({ ...transaction, actor: colleague }, [
      ...lists.notices.map(({ id, title }) => ({
        subject_type: 'notices',
        subject_id: id,
        summary: `Added the notice “${title}”`,
      })),
      ...lists.grounds
        .filter(({ status }) => status !== 'open')
        .map(({ id, name }) => ({
          subject_type: 'grounds',
          subject_id: id,
          summary: `Edited the ground “${name}”`,
        })),
    ]);
  });
  await seedParkingHistory(context);
}
