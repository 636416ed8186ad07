import type { BookingRefusal } from '../records/bookings';
import type { CalendarDate } from '../records/common';
import { type DatedBooking, isBookingOpen } from './booking-status';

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
export function checkBookingLimit(otherBookings: DatedBooking[], date: CalendarDate): BookingRefusal | null {
  if (countOpenBookingsAround(otherBookings, date) < MAX_OPEN_BOOKINGS) return null;
  return {
    code: 'booking_limit',
    message: `The yearly limit is ${MAX_OPEN_BOOKINGS} open bookings for each resident in any 12 months. One must be collected or cancelled first.`,
  };
}
