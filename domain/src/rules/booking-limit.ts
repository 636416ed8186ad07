import type { CleanupBooking } from '../records/bookings';
import type { CalendarDate } from '../records/common';
import { type DatedBooking, isBookingOpen } from './booking-status';
import type { Refusal } from './refusal';

export const MAX_OPEN_BOOKINGS = 2;

function isInYearFrom(start: CalendarDate, date: CalendarDate): boolean {
  // Compared as text, so the anniversary of 29 February need not exist.
  const anniversary = `${Number(start.slice(0, 4)) + 1}${start.slice(4)}`;
  return start <= date && date < anniversary;
}

/** Returns the most open bookings in any 12 months that include `date`. */
export function countOpenBookingsAround(bookings: DatedBooking[], date: CalendarDate): number {
  const openDates = bookings.filter(isBookingOpen).map((booking) => booking.collection_date);
  const counts = [date, ...openDates]
    .filter((start) => isInYearFrom(start, date))
    .map((start) => openDates.filter((openDate) => isInYearFrom(start, openDate)).length);
  return Math.max(...counts);
}

/** Checks that a resident who has `otherBookings` may hold one more on `date`. */
export function checkBookingLimit(otherBookings: DatedBooking[], date: CalendarDate): Refusal | null {
  if (countOpenBookingsAround(otherBookings, date) < MAX_OPEN_BOOKINGS) return null;
  return {
    code: 'booking_limit',
    message: `The yearly limit is ${MAX_OPEN_BOOKINGS} open bookings for each resident in any 12 months. One must be collected or cancelled first.`,
  };
}

/** Checks the limit of each resident whose booking moves to `date`. `ownerBookings` are all of theirs. */
export function checkLimitAfterMove(
  movedBookings: CleanupBooking[],
  ownerBookings: CleanupBooking[],
  date: CalendarDate,
): Refusal | null {
  const movedIds = new Set(movedBookings.map(({ id }) => id));
  for (const { id, user_id, reference } of movedBookings) {
    const otherBookings = ownerBookings
      .filter((booking) => booking.user_id === user_id && booking.id !== id)
      .map((booking) => (movedIds.has(booking.id) ? { ...booking, collection_date: date } : booking));
    const refusal = checkBookingLimit(otherBookings, date);
    if (refusal) return { ...refusal, message: `${reference} cannot move to that date. ${refusal.message}` };
  }
  return null;
}
