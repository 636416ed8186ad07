import { randomUUID } from 'node:crypto';
import type { CleanupBooking, StaffBooking } from '@fingerpost/domain/records/bookings';
import { bookingRoutes, type NewBooking } from '@fingerpost/domain/routes/bookings';
import { staffBookingRoutes } from '@fingerpost/domain/routes/staff-bookings';
import { checkItemsAccepted } from '@fingerpost/domain/rules/booking-items';
import { checkBookingLimit } from '@fingerpost/domain/rules/booking-limit';
import { type BookingEvent, buildBookingMessage } from '@fingerpost/domain/rules/booking-messages';
import {
  checkBookingOpen,
  checkResidentCancellation,
  checkStaffStatusChange,
  isBookingOpen,
  type NextBookingStatus,
} from '@fingerpost/domain/rules/booking-status';
import { checkMoveTarget } from '@fingerpost/domain/rules/collection-date-edits';
import { checkDateBookable } from '@fingerpost/domain/rules/collection-dates';
import { getToday } from '@fingerpost/domain/time/calendar';
import { assertAllowed, createNotFoundError } from '@fingerpost/server/errors';
import { bindRoute, type RouteBinding } from '@fingerpost/server/routes/http/binding';
import { getVillageTime } from '@fingerpost/server/services/context';
import { listRecords } from './list-order';
import { notifyResident, sendEmail } from './messages';
import { findRetriedRecord } from './retries';
import { COUNCIL_OPTIONS, type MemoryContext, requireEntry, type Store } from './store';

function findBookings(store: Store, filter: Partial<CleanupBooking>): CleanupBooking[] {
  return [...store.bookings.values()]
    .filter((booking) =>
      Object.entries(filter).every(
        ([key, value]) => value === undefined || booking[key as keyof CleanupBooking] === value,
      ),
    )
    .reverse();
}

export function recountSlots(store: Store): void {
  for (const date of store.getList('collection-dates').values()) {
    date.booked = findBookings(store, { collection_date_id: date.id }).filter(
      ({ status }) => status !== 'cancelled',
    ).length;
  }
}

function requireDate(store: Store, id: string) {
  return requireEntry(store.getList('collection-dates'), id, 'collection date');
}

export function insertBooking(
  { store, clock }: MemoryContext,
  values: NewBooking & Pick<CleanupBooking, 'user_id' | 'status'>,
): CleanupBooking {
  const booking = {
    ...values,
    id: values.id ?? randomUUID(),
    reference: store.generateReference('C'),
    collection_date: requireDate(store, values.collection_date_id).date,
    cancellation_reason: null,
    created_at: clock.getTime().toISOString(),
  };
  store.bookings.set(booking.id, booking);
  recountSlots(store);
  return booking;
}

export function bindBookingRoutes(context: MemoryContext): RouteBinding[] {
  const { store } = context;
  return [
    bindRoute(bookingRoutes.list, ({ actor }) => findBookings(store, { user_id: actor.id })),
    bindRoute(bookingRoutes.create, async ({ actor, body }) => {
      const retriedBooking = findRetriedRecord(store, store.bookings, actor, body);
      if (retriedBooking) return retriedBooking;
      assertAllowed(checkItemsAccepted(body.items, COUNCIL_OPTIONS.cleanup_items));
      const collectionDate = requireDate(store, body.collection_date_id);
      assertAllowed(checkBookingLimit(findBookings(store, { user_id: actor.id }), collectionDate.date));
      assertAllowed(checkDateBookable(collectionDate, getToday(getVillageTime(context))));
      const booking = insertBooking(context, { ...body, user_id: actor.id, status: 'requested' });
      await sendEmail(context, actor.email, buildBookingMessage('requested', booking, COUNCIL_OPTIONS));
      return booking;
    }),
    bindRoute(bookingRoutes.cancel, ({ actor, id }) => {
      const [booking] = findBookings(store, { id, user_id: actor.id });
      if (!booking) throw createNotFoundError('booking');
      if (booking.status !== 'cancelled')
        assertAllowed(checkResidentCancellation(booking, getToday(getVillageTime(context))));
      booking.status = 'cancelled';
      recountSlots(store);
      return booking;
    }),
  ];
}

export function bindStaffBookingRoutes(context: MemoryContext): RouteBinding[] {
  const { store } = context;

  function toStaffBooking(booking: CleanupBooking): StaffBooking {
    const email = store.profiles.get(booking.user_id ?? '')?.email ?? null;
    return {
      ...booking,
      email,
      caller_name: null,
      caller_phone: null,
      is_third_for_address: false,
      is_third_for_resident: false,
    };
  }

  async function saveChange(booking: CleanupBooking, event: BookingEvent, change: Partial<CleanupBooking>) {
    Object.assign(booking, change);
    recountSlots(store);
    await notifyResident(context, booking.user_id, buildBookingMessage(event, booking, COUNCIL_OPTIONS));
    return toStaffBooking(booking);
  }

  function changeStatus(id: string, status: NextBookingStatus, reason: string | null = null) {
    const booking = requireEntry(store.bookings, id, 'booking');
    if (booking.status === status) return toStaffBooking(booking);
    assertAllowed(checkStaffStatusChange(booking, status, getToday(getVillageTime(context))));
    return saveChange(booking, status, { status, cancellation_reason: reason });
  }

  return [
    bindRoute(staffBookingRoutes.list, ({ query: { status, collection_date_id } }) => ({
      items: findBookings(store, { collection_date_id })
        .filter((booking) =>
          status === 'booked' ? booking.status !== 'cancelled' : !status || booking.status === status,
        )
        .map(toStaffBooking),
      next: null,
    })),
    bindRoute(staffBookingRoutes.confirm, ({ id }) => changeStatus(id, 'confirmed')),
    bindRoute(staffBookingRoutes.collect, ({ id }) => changeStatus(id, 'collected')),
    bindRoute(staffBookingRoutes.cancel, ({ id, body }) => changeStatus(id, 'cancelled', body.reason)),
    bindRoute(staffBookingRoutes.reschedule, ({ id, body }) => {
      const booking = requireEntry(store.bookings, id, 'booking');
      const target = requireDate(store, body.collection_date_id);
      assertAllowed(
        checkBookingOpen(booking) ?? checkMoveTarget(target, 1, getToday(getVillageTime(context))),
      );
      return saveChange(booking, 'rescheduled', {
        collection_date_id: target.id,
        collection_date: target.date,
      });
    }),
    bindRoute(staffBookingRoutes.listLoads, () =>
      listRecords(store, 'collection-dates').map((date) => {
        const openBookings = findBookings(store, { collection_date_id: date.id }).filter(isBookingOpen);
        return {
          ...date,
          open_count: openBookings.length,
          requested_count: openBookings.filter(({ status }) => status === 'requested').length,
          open_volume_m3: openBookings.reduce((total, { volume_m3 }) => total + volume_m3, 0),
        };
      }),
    ),
  ];
}
