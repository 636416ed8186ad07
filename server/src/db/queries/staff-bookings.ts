import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import type { CalendarDate } from '@fingerpost/domain/records/common';
import type { BookingFilter } from '@fingerpost/domain/routes/staff-bookings';
import { getAddressKey } from '@fingerpost/domain/rules/street-address';
import type { Executor } from '../executor';
import { BOOKING_COLUMNS, BOOKINGS_WITH_DATES } from './bookings';

const NEWEST_FIRST = 'ORDER BY length(reference) DESC, reference DESC';

/** True for a row of `selected` when two earlier uncancelled bookings in the past 12 months share `keyColumn`. */
function buildThirdBookingFlag(keyColumn: 'address_key' | 'resident_key'): string {
  return `bookings.id IN (
    SELECT id FROM (
      SELECT bookings.id, date, lag(date, 2) OVER (
        PARTITION BY ${keyColumn} COLLATE "C" ORDER BY date, created_at, reference) AS first_date
      FROM ${BOOKINGS_WITH_DATES}
      WHERE status <> 'cancelled' AND ${keyColumn} IN (SELECT ${keyColumn} FROM selected)
    ) AS history
    WHERE first_date > date - interval '12 months')`;
}

/** `clauses` select the bookings. Their flags are then computed in one pass, rather than once for each row. */
function buildStaffBookingsQuery(clauses: string): string {
  return `
    WITH selected AS (SELECT bookings.* FROM ${BOOKINGS_WITH_DATES} ${clauses})
    SELECT ${BOOKING_COLUMNS}, caller_name, caller_phone,
      (SELECT email FROM profiles WHERE id = user_id) AS email,
      ${buildThirdBookingFlag('address_key')} AS is_third_for_address,
      ${buildThirdBookingFlag('resident_key')} AS is_third_for_resident
    FROM selected AS ${BOOKINGS_WITH_DATES} ${NEWEST_FIRST}`;
}

const MATCHES_FILTER = `($1::text IS NULL OR status = $1 OR ($1 = 'booked' AND status <> 'cancelled'))
  AND ($2::uuid IS NULL OR collection_date_id = $2)
  AND ($3::date IS NULL OR date >= $3)
  AND ($4::date IS NULL OR date <= $4)
  AND ($5::text IS NULL OR reference = $6 OR strpos(lower(address), lower($5)) > 0 OR strpos(address_key, $7) > 0)`;

function getFilterParameters({ status, collection_date_id, from, to, q = '' }: BookingFilter): unknown[] {
  // A reference that was read over the phone may be typed as "C-1001", "c 1001" or "1001".
  const reference = `C-${q.replace(/^#?c?[\s-]*/i, '')}`;
  return [status, collection_date_id, from, to, q || null, reference, getAddressKey(q) || null];
}

/** Returns the newest first. `cursor` is the reference to start from. */
export function findStaffBookings(
  { manager }: Executor,
  filter: BookingFilter,
  { cursor, limit }: { cursor?: string; limit?: number } = {},
): Promise<StaffBooking[]> {
  return manager.query(
    buildStaffBookingsQuery(`WHERE ${MATCHES_FILTER} AND ($8::text IS NULL OR (length(reference), reference) <= (length($8), $8))
       ${NEWEST_FIRST} LIMIT $9`),
    [...getFilterParameters(filter), cursor, limit],
  );
}

export async function findStaffBooking({ manager }: Executor, id: string) {
  const [booking] = await manager.query<StaffBooking[]>(buildStaffBookingsQuery('WHERE bookings.id = $1'), [
    id,
  ]);
  return booking;
}

/** Returns the first and last collection date of the matching bookings, or undefined when none match. */
export async function findBookingDateRange({ manager }: Executor, filter: BookingFilter) {
  const [range] = await manager.query<{ from: CalendarDate; to: CalendarDate }[]>(
    `SELECT min(date) AS "from", max(date) AS "to" FROM ${BOOKINGS_WITH_DATES}
     WHERE ${MATCHES_FILTER} HAVING count(*) > 0`,
    getFilterParameters(filter),
  );
  return range;
}
