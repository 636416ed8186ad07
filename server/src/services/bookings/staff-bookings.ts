import type { StaffBooking } from '@fingerpost/domain/records/bookings';
import type { Page } from '@fingerpost/domain/records/common';
import type { BookingFilter } from '@fingerpost/domain/routes/staff-bookings';
import type { Executor } from '../../db/executor';
import { findStaffBooking, findStaffBookings } from '../../db/queries/staff-bookings';
import { createNotFoundError } from '../../errors';
import type { ServiceContext } from '../context';

const DEFAULT_PAGE_SIZE = 50;

export async function requireStaffBooking(executor: Executor, id: string): Promise<StaffBooking> {
  const booking = await findStaffBooking(executor, id);
  if (!booking) throw createNotFoundError('booking');
  return booking;
}

export async function loadBookingPage(
  { database }: ServiceContext,
  { cursor, ...filter }: BookingFilter & { cursor?: string },
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<Page<StaffBooking>> {
  const bookings = await findStaffBookings(database, filter, { cursor, limit: pageSize + 1 });
  return { items: bookings.slice(0, pageSize), next: bookings[pageSize]?.reference ?? null };
}
