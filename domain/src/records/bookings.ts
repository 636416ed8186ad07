import type { CalendarDate, Timestamp, VersionedRecord } from './common';
import type { Owner } from './owner';

export const BOOKING_STATUSES = ['requested', 'confirmed', 'collected', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const BOOKING_STATUS_LABELS: Record<BookingStatus, string> = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  collected: 'Collected',
  cancelled: 'Cancelled',
};

export interface CollectionDate extends VersionedRecord {
  date: CalendarDate;
  slots: number;
  /** The number of the date's bookings that are not cancelled. */
  booked: number;
}

/** A collection date with the totals of its open bookings. */
export interface CollectionLoad extends CollectionDate {
  open_count: number;
  requested_count: number;
  open_volume_m3: number;
}

export interface CleanupBooking {
  id: string;
  reference: string;
  user_id: string | null;
  /** Empty after the resident's details have been removed. */
  address: string;
  collection_date_id: string;
  collection_date: CalendarDate;
  items: string[];
  volume_m3: number;
  status: BookingStatus;
  cancellation_reason: string | null;
  created_at: Timestamp;
}

export interface StaffBooking extends CleanupBooking, Owner {
  email: string | null;
  /** At least the third uncancelled booking in the 12 months up to its date. */
  is_third_for_address: boolean;
  is_third_for_resident: boolean;
}

export interface RunSheet {
  collection_date: CollectionDate;
  /** The uncancelled bookings, by street and then by house number. */
  streets: { name: string; bookings: StaffBooking[] }[];
}
