import type { Profile } from '@fingerpost/domain/records/account';
import type { CollectionDate, StaffBooking } from '@fingerpost/domain/records/bookings';
import type { CollectionMove } from '@fingerpost/domain/routes/staff-bookings';
import { checkLimitAfterMove } from '@fingerpost/domain/rules/booking-limit';
import { checkBookingOpen, isBookingOpen } from '@fingerpost/domain/rules/booking-status';
import { checkMoveTarget, countMissingSlots } from '@fingerpost/domain/rules/collection-date-edits';
import { formatCount } from '@fingerpost/domain/text';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import type { Transaction } from '../../db/executor';
import { lockBookings } from '../../db/queries/booking-lock';
import { findBookingsOfProfiles, updateBookings } from '../../db/queries/bookings';
import {
  claimSlots,
  lockCollectionDates,
  releaseSlots,
  updateSlots,
} from '../../db/queries/collection-dates';
import { findStaffBookings } from '../../db/queries/staff-bookings';
import { assertAllowed, createNotFoundError, createValidationError } from '../../errors';
import { getVillageTime, type ServiceContext } from '../context';
import { recordBookingActivity } from './booking-activity';
import { notifyResidents } from './booking-notifications';
import { requireStaffBooking } from './staff-bookings';

async function lockSourceAndTarget(transaction: Transaction, sourceId: string, targetId: string) {
  const collectionDates = await lockCollectionDates(transaction, [sourceId, targetId]);
  const source = collectionDates.find(({ id }) => id === sourceId);
  const target = collectionDates.find(({ id }) => id === targetId);
  if (!source || !target) throw createNotFoundError('collection date');
  return { source, target };
}

/** `target` and the bookings' current date must be locked. */
async function moveBookings(
  context: ServiceContext,
  transaction: Transaction,
  bookings: StaffBooking[],
  target: CollectionDate,
): Promise<void> {
  assertAllowed(checkMoveTarget(target, bookings.length, getToday(getVillageTime(context))));
  const ownerIds = bookings.flatMap((booking) => booking.user_id ?? []);
  assertAllowed(
    checkLimitAfterMove(bookings, await findBookingsOfProfiles(transaction, ownerIds), target.date),
  );

  await updateBookings(transaction, bookings, { collection_date_id: target.id });
  await releaseSlots(
    transaction,
    bookings.map((booking) => booking.collection_date_id),
  );
  await claimSlots(transaction, target.id, bookings.length);
  const movedBookings = bookings.map((booking) => ({ ...booking, collection_date: target.date }));
  await notifyResidents(transaction, 'rescheduled', movedBookings);
}

export function rescheduleBooking(
  context: ServiceContext,
  actor: Profile,
  id: string,
  targetId: string,
): Promise<StaffBooking> {
  return context.database.runTransaction(actor, async (transaction) => {
    await lockBookings(transaction, 'exclusive');
    const booking = await requireStaffBooking(transaction, id);
    assertAllowed(checkBookingOpen(booking));
    if (booking.collection_date_id !== targetId) {
      const { target } = await lockSourceAndTarget(transaction, booking.collection_date_id, targetId);
      await moveBookings(context, transaction, [booking], target);
      const summary = `Moved cleanup ${booking.reference} to ${formatDate(target.date)}`;
      await recordBookingActivity(transaction, id, summary);
    }
    return requireStaffBooking(transaction, id);
  });
}

/** Moves every open booking of a date, or none, and closes that date to new bookings. */
export function moveCollection(
  context: ServiceContext,
  actor: Profile,
  sourceId: string,
  move: CollectionMove,
) {
  if (sourceId === move.collection_date_id) {
    throw createValidationError({ collection_date_id: 'Choose a different date.' });
  }
  return context.database.runTransaction(actor, async (transaction) => {
    await lockBookings(transaction, 'exclusive');
    const { source, target } = await lockSourceAndTarget(transaction, sourceId, move.collection_date_id);
    const bookings = (await findStaffBookings(transaction, { collection_date_id: sourceId })).filter(
      isBookingOpen,
    );
    if (bookings.length === 0) return { moved_count: 0 };

    const slots = target.slots + (move.raise_slots ? countMissingSlots(target, bookings.length) : 0);
    await updateSlots(transaction, target.id, slots);
    await moveBookings(context, transaction, bookings, { ...target, slots });
    await updateSlots(transaction, source.id, source.booked - bookings.length);
    const summary = `Moved ${formatCount(bookings.length, 'cleanup')} from ${formatDate(source.date)} to ${formatDate(target.date)}`;
    await recordBookingActivity(transaction, null, summary);
    return { moved_count: bookings.length };
  });
}
