import { addDays, getToday, toClockTime } from '@fingerpost/domain/time/calendar';
import { lockBookings } from '../../db/queries/booking-lock';
import { claimReminders } from '../../db/queries/bookings';
import { getVillageTime, type ServiceContext } from '../context';
import { notifyResidents } from './booking-notifications';

const REMINDER_LEAD_DAYS = 2;
const DAYTIME = { start: '09:00', end: '18:00' };

/** A reminder that missed its day, after an evening booking or an outage, is queued on the next one. */
export async function queueDueReminders(context: ServiceContext): Promise<void> {
  const time = getVillageTime(context);
  const clockTime = toClockTime(time.now, time.timeZone);
  if (clockTime < DAYTIME.start || clockTime >= DAYTIME.end) return;
  const today = getToday(time);
  await context.database.runTransaction(null, async (transaction) => {
    await lockBookings(transaction, 'exclusive');
    const bookings = await claimReminders(transaction, addDays(today, 1), addDays(today, REMINDER_LEAD_DAYS));
    await notifyResidents(transaction, 'reminder', bookings);
  });
}
