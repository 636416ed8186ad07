import type { CalendarDate, Timestamp, VersionedRecord } from './common';

export const BOOKING_STATUSES = ['requested', 'confirmed', 'collected', 'cancelled'] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export interface CollectionDate extends VersionedRecord {
  date: CalendarDate;
  slots: number;
  booked: number;
}

export interface CleanupBooking {
  id: string;
  reference: string;
  user_id: string | null;
  address: string;
  collection_date_id: string;
  items: string[];
  volume_m3: number;
  status: BookingStatus;
  cancellation_reason: string | null;
  created_at: Timestamp;
}
