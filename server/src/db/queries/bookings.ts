import type { CleanupBooking } from '@fingerpost/domain/records/bookings';
import type { CalendarDate } from '@fingerpost/domain/records/common';
import { Any } from 'typeorm';
import { bookingEntity, type BookingRow } from '../entities/bookings';
import type { Executor, Transaction } from '../executor';

/** The columns of a `CleanupBooking`, from `BOOKINGS_WITH_DATES`. */
export const BOOKING_COLUMNS = `bookings.id, reference, user_id, address, collection_date_id,
  date AS collection_date, items, volume_m3, status, cancellation_reason, bookings.created_at`;
export const BOOKINGS_WITH_DATES =
  'bookings JOIN collection_dates ON collection_dates.id = collection_date_id';
export const IS_BOOKING_OPEN = `status IN ('requested', 'confirmed')`;

export function findBookingsOfProfiles(
  { manager }: Executor,
  profileIds: string[],
): Promise<CleanupBooking[]> {
  return manager.query(
    `SELECT ${BOOKING_COLUMNS} FROM ${BOOKINGS_WITH_DATES}
     WHERE user_id = ANY($1) ORDER BY date DESC, bookings.created_at DESC`,
    [profileIds],
  );
}

export async function findBookingWithHash({ manager }: Executor, id: string) {
  const [booking] = await manager.query<(CleanupBooking & Pick<BookingRow, 'request_hash'>)[]>(
    `SELECT ${BOOKING_COLUMNS}, request_hash FROM ${BOOKINGS_WITH_DATES} WHERE bookings.id = $1`,
    [id],
  );
  return booking;
}

export function hasBookingsOnDate({ manager }: Executor, collectionDateId: string): Promise<boolean> {
  return manager.existsBy(bookingEntity, { collection_date_id: collectionDateId });
}

export type NewBookingRow = Omit<
  BookingRow,
  'reference' | 'status' | 'cancellation_reason' | 'reminded_for' | 'created_at'
>;

/** Returns undefined when the id is taken. */
export async function insertBooking({ manager, now }: Transaction, row: NewBookingRow) {
  const columns = `id, user_id, caller_name, caller_phone, address, address_key, collection_date_id,
    items, volume_m3, request_hash`;
  const [booking] = await manager.query<CleanupBooking[]>(
    `WITH inserted AS (
       INSERT INTO bookings (${columns}, created_at)
       SELECT ${columns}, $2 FROM json_populate_record(NULL::bookings, $1)
       ON CONFLICT (id) DO NOTHING RETURNING *)
     SELECT ${BOOKING_COLUMNS} FROM inserted AS ${BOOKINGS_WITH_DATES}`,
    [JSON.stringify(row), now],
  );
  return booking;
}

export async function updateBookings(
  { manager }: Transaction,
  bookings: { id: string }[],
  values: Partial<BookingRow>,
): Promise<void> {
  await manager.update(bookingEntity, { id: Any(bookings.map(({ id }) => id)) }, values);
}

/** Marks and returns the open bookings from `from` to `to` that have had no reminder for their date. */
export async function claimReminders({ manager }: Transaction, from: CalendarDate, to: CalendarDate) {
  const [bookings] = await manager.query<[(CleanupBooking & Pick<BookingRow, 'caller_phone'>)[]]>(
    `UPDATE bookings SET reminded_for = date FROM collection_dates
     WHERE collection_dates.id = collection_date_id AND date BETWEEN $1 AND $2
       AND ${IS_BOOKING_OPEN} AND reminded_for IS DISTINCT FROM date
     RETURNING ${BOOKING_COLUMNS}, caller_phone`,
    [from, to],
  );
  return bookings;
}

/** Returns the collection date id of each deleted booking. */
export async function deleteOpenBookings({ manager }: Transaction, profileId: string): Promise<string[]> {
  const [rows] = await manager.query<[Pick<BookingRow, 'collection_date_id'>[]]>(
    `DELETE FROM bookings WHERE user_id = $1 AND ${IS_BOOKING_OPEN} RETURNING collection_date_id`,
    [profileId],
  );
  return rows.map((row) => row.collection_date_id);
}
