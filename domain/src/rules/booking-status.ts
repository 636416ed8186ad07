import type { BookingStatus, CleanupBooking } from '../records/bookings';
import type { CalendarDate } from '../records/common';
import type { Refusal } from './refusal';

export type NextBookingStatus = Exclude<BookingStatus, 'requested'>;

export type DatedBooking = Pick<CleanupBooking, 'status' | 'collection_date'>;

export function isBookingOpen({ status }: Pick<CleanupBooking, 'status'>): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function checkBookingOpen(booking: Pick<CleanupBooking, 'status'>): Refusal | null {
  if (isBookingOpen(booking)) return null;
  return { code: 'booking_closed', message: `This booking has already been ${booking.status}.` };
}

export function checkResidentCancellation(booking: DatedBooking, today: CalendarDate): Refusal | null {
  if (!isBookingOpen(booking)) return checkBookingOpen(booking);
  if (today < booking.collection_date) return null;
  return {
    code: 'too_late_to_cancel',
    message: 'A booking can be cancelled until the day before its collection. Please contact the council.',
  };
}

export function checkStaffStatusChange(
  booking: DatedBooking,
  status: NextBookingStatus,
  today: CalendarDate,
): Refusal | null {
  if (status !== 'collected' || !isBookingOpen(booking)) return checkBookingOpen(booking);
  if (booking.status === 'requested') {
    return { code: 'not_confirmed', message: 'Confirm this booking before marking it collected.' };
  }
  if (today < booking.collection_date) {
    return { code: 'not_due', message: 'A booking can be marked collected on or after its date.' };
  }
  return null;
}
