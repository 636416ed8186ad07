import { bookingRoutes } from '@fingerpost/domain/routes/bookings';
import { createBooking } from '../services/bookings/booking-creation';
import { cancelOwnBooking, listOwnBookings } from '../services/bookings/resident-bookings';
import type { ServiceContext } from '../services/context';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindBookingRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(bookingRoutes.list, ({ actor }) => listOwnBookings(context, actor)),
    bindRoute(bookingRoutes.create, ({ actor, body }) => createBooking(context, actor, body)),
    bindRoute(bookingRoutes.cancel, ({ actor, id }) => cancelOwnBooking(context, actor, id)),
  ];
}
