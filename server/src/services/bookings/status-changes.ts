import type { Profile } from '@fingerpost/domain/records/account';
import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import { checkStaffStatusChange, type NextBookingStatus } from '@fingerpost/domain/rules/booking-status';
import { formatCount } from '@fingerpost/domain/text';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { lockBookings } from '../../db/queries/booking-lock';
import { updateBookings } from '../../db/queries/bookings';
import { releaseSlots } from '../../db/queries/collection-dates';
import { findListRecord } from '../../db/queries/list-records';
import { findStaffBookings } from '../../db/queries/staff-bookings';
import { assertAllowed, createNotFoundError } from '../../errors';
import { getVillageTime, type ServiceContext } from '../context';
import { recordBookingActivity } from './booking-activity';
import { notifyResidents } from './booking-notifications';
import { requireStaffBooking } from './staff-bookings';

/** Repeating a change succeeds and does nothing, so that a client can retry it. */
export function changeBookingStatus(
  context: ServiceContext,
  actor: Profile,
  id: string,
  change: { status: NextBookingStatus; cancellation_reason?: string },
): Promise<StaffBooking> {
  return context.database.runTransaction(actor, async (transaction) => {
    await lockBookings(transaction, 'exclusive');
    const booking = await requireStaffBooking(transaction, id);
    if (booking.status !== change.status) {
      assertAllowed(checkStaffStatusChange(booking, change.status, getToday(getVillageTime(context))));
      await updateBookings(transaction, [booking], change);
      await notifyResidents(transaction, change.status, [{ ...booking, ...change }]);
      await recordBookingActivity(transaction, id, `Marked cleanup ${booking.reference} as ${change.status}`);
      if (change.status === 'cancelled') await releaseSlots(transaction, [booking.collection_date_id]);
    }
    return requireStaffBooking(transaction, id);
  });
}

export function confirmAllBookings({ database }: ServiceContext, actor: Profile, collectionDateId: string) {
  return database.runTransaction(actor, async (transaction) => {
    await lockBookings(transaction, 'exclusive');
    const collectionDate = await findListRecord(transaction, 'collection-dates', collectionDateId);
    if (!collectionDate) throw createNotFoundError('collection date');
    const bookings = await findStaffBookings(transaction, {
      collection_date_id: collectionDateId,
      status: 'requested',
    });
    if (bookings.length > 0) {
      await updateBookings(transaction, bookings, { status: 'confirmed' });
      await notifyResidents(transaction, 'confirmed', bookings);
      const summary = `Confirmed ${formatCount(bookings.length, 'cleanup')} for ${formatDate(collectionDate.date)}`;
      await recordBookingActivity(transaction, null, summary);
    }
    return { confirmed_count: bookings.length };
  });
}
