import type { CleanupBooking } from '../records/bookings';
import type { CouncilOptions } from '../records/village';
import { formatDate } from '../time/format';
import { describeItems } from './booking-items';

const HEADLINES = {
  requested: ({ reference, address }, date) => ({
    subject: `We have your cleanup booking ${reference}`,
    summary: `You asked for a cleanup at ${address} on ${date}. We will tell you when it is confirmed.`,
  }),
  confirmed: ({ reference, address }, date) => ({
    subject: `Your cleanup ${reference} is confirmed`,
    summary: `We will collect from ${address} on ${date}.`,
  }),
  rescheduled: ({ reference, address }, date) => ({
    subject: `Your cleanup ${reference} has moved to ${date}`,
    summary: `The cleanup at ${address} is now on ${date}. If that does not suit, you can cancel until the day before.`,
  }),
  reminder: ({ reference, address }, date) => ({
    subject: `Reminder: your cleanup ${reference} is on ${date}`,
    summary: `The cleanup at ${address} is coming up on ${date}.`,
  }),
  collected: ({ reference, address }) => ({
    subject: `Your cleanup ${reference} has been collected`,
    summary: `The crew has collected your items from ${address}. Thank you.`,
  }),
  cancelled: ({ reference, address, cancellation_reason }, date) => ({
    subject: `Your cleanup ${reference} has been cancelled`,
    summary: `The council cancelled the cleanup at ${address} on ${date}. ${cancellation_reason ? `Reason: ${cancellation_reason}` : 'Please contact the council to ask why.'}`,
  }),
} satisfies Record<string, (booking: CleanupBooking, date: string) => { subject: string; summary: string }>;

export type BookingEvent = keyof typeof HEADLINES;

/** Returns what a resident is told of `event`, given the booking as it is afterwards. */
export function buildBookingMessage(event: BookingEvent, booking: CleanupBooking, options: CouncilOptions) {
  const { subject, summary } = HEADLINES[event](booking, formatDate(booking.collection_date));
  const preparation = [
    `Booked: ${describeItems(booking)}.`,
    options.cleanup_instructions,
    options.cleanup_exclusions && `We cannot take: ${options.cleanup_exclusions}`,
  ].filter(Boolean);
  return {
    subject,
    paragraphs: event === 'collected' || event === 'cancelled' ? [summary] : [summary, ...preparation],
    path: `/bookings/${booking.id}`,
    linkLabel: 'View your booking',
  };
}
