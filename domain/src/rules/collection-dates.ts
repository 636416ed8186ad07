import type { CollectionDate } from '../records/bookings';
import type { CalendarDate } from '../records/common';
import { countDaysBetween } from '../time/calendar';
import type { Refusal } from './refusal';

const MIN_BOOKING_LEAD_DAYS = 2;
export const MAX_SLOTS = 100_000;

export const DATE_FULL_REFUSAL: Refusal = {
  code: 'date_full',
  message: 'That date has just filled up. Choose another.',
};

export const DATE_UNAVAILABLE_REFUSAL: Refusal = {
  code: 'date_unavailable',
  message: `That date is no longer available. Choose another, at least ${MIN_BOOKING_LEAD_DAYS} days ahead.`,
};

export function checkDateBookable(
  { date, slots, booked }: CollectionDate,
  today: CalendarDate,
): Refusal | null {
  if (countDaysBetween(today, date) < MIN_BOOKING_LEAD_DAYS) return DATE_UNAVAILABLE_REFUSAL;
  return booked < slots ? null : DATE_FULL_REFUSAL;
}

export function isDateBookable(collectionDate: CollectionDate, today: CalendarDate): boolean {
  return checkDateBookable(collectionDate, today) === null;
}
