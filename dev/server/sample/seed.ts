import { addDays, getToday, toTimestamp } from '@fingerpost/domain/time/calendar';
import { insertListRecords } from '@fingerpost/server/db/queries/list-records';
import { getVillageTime, type ServiceContext } from '@fingerpost/server/services/context';

export async function seedSampleVillage(context: ServiceContext): Promise<void> {
  const time = getVillageTime(context);
  const today = getToday(time);
  const centre = context.settings.VILLAGE_CENTRE;

  await context.database.runTransaction(null, async (transaction) => {
    const businesses = await insertListRecords(transaction, 'businesses', [
      { name: 'Joe’s Café', category: 'Cafés', address: '4 Plaza Lane', ...centre },
      { name: 'Cove Books', category: 'Shops', address: '18 Wattle Street', ...centre },
      { name: 'Banksia Barbers', category: 'Hair and beauty', address: '7 Ferry Road', ...centre },
    ]);
    await insertListRecords(
      transaction,
      'offers',
      businesses.map(({ id }, index) => ({
        business_id: id,
        title: `${10 + 5 * index}% off for locals`,
        valid_from: today,
        valid_to: addDays(today, 7 * index),
      })),
    );
    await insertListRecords(
      transaction,
      'events',
      ['Growers’ market', 'Jazz in the plaza', 'Outdoor cinema'].map((title, index) => ({
        title,
        venue: 'Village Plaza',
        starts_at: toTimestamp(addDays(today, index + 1), '17:30', time.timeZone),
        ends_at: toTimestamp(addDays(today, index + 1), '20:00', time.timeZone),
      })),
    );
    await insertListRecords(transaction, 'car-parks', [
      { name: 'Plaza car park', capacity: 200, free_spaces: 84, reported_at: transaction.now, ...centre },
    ]);
    await insertListRecords(transaction, 'grounds', [
      { name: 'Wattle Oval', status: 'closed' },
      { name: 'Ferry Park', status: 'open' },
    ]);
  });
}
