import type { CollectionDate } from '../records/bookings';
import type { CalendarDate } from '../records/common';
import { countDaysBetween } from '../time/calendar';

export const MIN_BOOKING_LEAD_DAYS = 2;

export function isDateBookable({ date, slots, booked }: CollectionDate, today: CalendarDate): boolean {
  return booked < slots && countDaysBetween(today, date) >= MIN_BOOKING_LEAD_DAYS;
}
