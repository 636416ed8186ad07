import type { CollectionDate, CollectionLoad } from '../records/bookings';
import type { CalendarDate } from '../records/common';
import { formatCount } from '../text';
import { formatDate } from '../time/format';
import type { Refusal } from './refusal';

export const PAST_DATE_MESSAGE = 'Choose a date after today.';

export const DATE_IN_USE_REFUSAL: Refusal = {
  code: 'date_has_bookings',
  message:
    'A date that has had bookings cannot be deleted. To close it, move its bookings or set its slots to 0.',
};

/** `hasBookings` includes cancelled bookings, whose history names the date. */
export function checkDateEdit(
  previous: CollectionDate,
  { date = previous.date, slots = previous.slots }: Partial<CollectionDate>,
  hasBookings: boolean,
): Refusal | null {
  if (hasBookings && date !== previous.date) {
    return {
      code: 'date_has_bookings',
      field: 'date',
      message:
        'A date that has had bookings cannot be changed. Add the new date and move the bookings to it.',
    };
  }
  if (slots < previous.booked) {
    return {
      code: 'slots_below_booked',
      field: 'slots',
      message: `This date has ${formatCount(previous.booked, 'booking')}, so it needs at least that many slots.`,
    };
  }
  return null;
}

export function countMissingSlots({ slots, booked }: CollectionDate, bookingCount: number): number {
  return Math.max(0, booked + bookingCount - slots);
}

/** Checks that staff may move `bookingCount` bookings to `target`. */
export function checkMoveTarget(
  target: CollectionDate,
  bookingCount: number,
  today: CalendarDate,
): Refusal | null {
  if (target.date <= today) return { code: 'date_unavailable', message: PAST_DATE_MESSAGE };
  const missingSlotCount = countMissingSlots(target, bookingCount);
  if (missingSlotCount === 0) return null;
  return {
    code: 'date_full',
    message: `${formatDate(target.date)} needs ${formatCount(missingSlotCount, 'more slot')}, so nothing was moved.`,
  };
}

export function isCollectionFinished({ date, open_count }: CollectionLoad, today: CalendarDate): boolean {
  return date < today && open_count === 0;
}
