import type { CleanupBooking, CollectionDate } from '@fingerpost/domain/records/bookings';
import type { CalendarDate } from '@fingerpost/domain/records/common';
import type { Owner } from '@fingerpost/domain/records/owner';
import { EntitySchema } from 'typeorm';
import {
  allowNull,
  date,
  integer,
  ownerColumns,
  primaryUuid,
  text,
  timestamp,
  uuid,
  versionedColumns,
} from './columns';

export const collectionDateEntity = new EntitySchema<CollectionDate>({
  name: 'collection_dates',
  columns: { ...versionedColumns, date, slots: integer, booked: integer },
});

export interface BookingRow extends Omit<CleanupBooking, 'collection_date'>, Owner {
  /** `getAddressKey(address)`, or null after the address is removed. */
  address_key: string | null;
  /** The collection date for which the reminder was queued. */
  reminded_for: CalendarDate | null;
  /** A hash of the submitted content, which tells a retry from a reused id. */
  request_hash: string | null;
}

export const bookingEntity = new EntitySchema<BookingRow>({
  name: 'bookings',
  columns: {
    id: primaryUuid,
    ...ownerColumns,
    reference: text,
    address: text,
    address_key: allowNull(text),
    collection_date_id: uuid,
    items: { ...text, array: true },
    volume_m3: integer,
    status: text,
    cancellation_reason: allowNull(text),
    reminded_for: allowNull(date),
    request_hash: allowNull(text),
    created_at: timestamp,
  },
});
