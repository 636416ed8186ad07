import { BOOKING_STATUS_LABELS, type StaffBooking } from '@fingerpost/domain/records/bookings';
import type { BookingFilter } from '@fingerpost/domain/routes/staff-bookings';
import { describeBookingFlag } from '@fingerpost/domain/rules/booking-flag';
import { getToday, toCalendarDate, toClockTime } from '@fingerpost/domain/time/calendar';
import { findBookingDateRange } from '../../db/queries/staff-bookings';
import { getVillageTime, type ServiceContext } from '../context';
import { CSV_CONTENT_TYPE, type CsvCell, streamCsv } from '../csv';
import { loadBookingPage } from './staff-bookings';

// Large, because each batch reads the whole history of its addresses to compute their flags.
const BATCH_SIZE = 10_000;

const COLUMNS: Record<string, (booking: StaffBooking, timeZone: string) => CsvCell> = {
  Reference: (booking) => booking.reference,
  'Collection date': (booking) => booking.collection_date,
  Status: (booking) => BOOKING_STATUS_LABELS[booking.status],
  Address: (booking) => booking.address,
  Items: (booking) => booking.items.join(', '),
  'Volume (m³)': (booking) => booking.volume_m3,
  Email: (booking) => booking.email,
  'Caller name': (booking) => booking.caller_name,
  'Caller phone': (booking) => booking.caller_phone,
  Flag: describeBookingFlag,
  'Cancellation reason': (booking) => booking.cancellation_reason,
  'Booked at': ({ created_at }, timeZone) =>
    `${toCalendarDate(created_at, timeZone)} ${toClockTime(created_at, timeZone)}`,
};

async function* generateBatches(context: ServiceContext, filter: BookingFilter) {
  const timeZone = context.settings.VILLAGE_TIME_ZONE;
  let cursor: string | undefined;
  do {
    const { items, next } = await loadBookingPage(context, { ...filter, cursor }, BATCH_SIZE);
    yield items.map((booking) => Object.values(COLUMNS).map((getCell) => getCell(booking, timeZone)));
    cursor = next ?? undefined;
  } while (cursor);
}

export async function exportBookings(context: ServiceContext, filter: BookingFilter) {
  const today = getToday(getVillageTime(context));
  const range = await findBookingDateRange(context.database, filter);
  return {
    contentType: CSV_CONTENT_TYPE,
    fileName: `bookings-${filter.from ?? range?.from ?? today}-to-${filter.to ?? range?.to ?? today}.csv`,
    body: streamCsv(Object.keys(COLUMNS), generateBatches(context, filter)),
  };
}
