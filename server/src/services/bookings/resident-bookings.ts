import type { Profile } from '@fingerpost/domain/records/account';
import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import { checkResidentCancellation } from '@fingerpost/domain/rules/booking-status';
import { getToday } from '@fingerpost/domain/time/calendar';
import { lockBookings } from '../../db/queries/booking-lock';
import { findBookingsOfProfiles, updateBookings } from '../../db/queries/bookings';
import { releaseSlots } from '../../db/queries/collection-dates';
import { assertAllowed, createNotFoundError } from '../../errors';
import { getVillageTime, type ServiceContext } from '../context';

export function listOwnBookings({ database }: ServiceContext, actor: Profile): Promise<CleanupBooking[]> {
  return findBookingsOfProfiles(database, [actor.id]);
}

export function cancelOwnBooking(
  context: ServiceContext,
  actor: Profile,
  id: string,
): Promise<CleanupBooking> {
  return context.database.runTransaction(actor, async (transaction) => {
    await lockBookings(transaction, 'shared');
    const ownBookings = await findBookingsOfProfiles(transaction, [actor.id]);
    const booking = ownBookings.find((ownBooking) => ownBooking.id === id);
    if (!booking) throw createNotFoundError('booking');
    if (booking.status === 'cancelled') return booking;
    assertAllowed(checkResidentCancellation(booking, getToday(getVillageTime(context))));
    await updateBookings(transaction, [booking], { status: 'cancelled' });
    await releaseSlots(transaction, [booking.collection_date_id]);
    return { ...booking, status: 'cancelled' };
  });
}
