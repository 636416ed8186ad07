import { staffBookingRoutes as routes } from '@fingerpost/domain/routes/staff-bookings';
import { lodgeBooking } from '../services/bookings/booking-creation';
import { exportBookings } from '../services/bookings/booking-export';
import { addWeeklyRun, listCollectionLoads, loadRunSheet } from '../services/bookings/collection-dates';
import { moveCollection, rescheduleBooking } from '../services/bookings/rescheduling';
import { loadBookingPage } from '../services/bookings/staff-bookings';
import { changeBookingStatus, confirmAllBookings } from '../services/bookings/status-changes';
import type { ServiceContext } from '../services/context';
import { saveCouncilOptions } from '../services/village';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindStaffBookingRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(routes.list, ({ query }) => loadBookingPage(context, query)),
    bindRoute(routes.export, ({ query }) => exportBookings(context, query)),
    bindRoute(routes.lodge, ({ actor, body }) => lodgeBooking(context, actor, body)),
    bindRoute(routes.confirm, ({ actor, id }) =>
      changeBookingStatus(context, actor, id, { status: 'confirmed' }),
    ),
    bindRoute(routes.collect, ({ actor, id }) =>
      changeBookingStatus(context, actor, id, { status: 'collected' }),
    ),
    bindRoute(routes.cancel, ({ actor, id, body }) =>
      changeBookingStatus(context, actor, id, { status: 'cancelled', cancellation_reason: body.reason }),
    ),
    bindRoute(routes.reschedule, ({ actor, id, body }) =>
      rescheduleBooking(context, actor, id, body.collection_date_id),
    ),
    bindRoute(routes.listLoads, () => listCollectionLoads(context)),
    bindRoute(routes.getRunSheet, ({ id }) => loadRunSheet(context, id)),
    bindRoute(routes.confirmAll, ({ actor, id }) => confirmAllBookings(context, actor, id)),
    bindRoute(routes.moveAll, ({ actor, id, body }) => moveCollection(context, actor, id, body)),
    bindRoute(routes.addWeeklyRun, ({ actor, body }) => addWeeklyRun(context, actor, body)),
    bindRoute(routes.saveOptions, ({ actor, body }) =>
      saveCouncilOptions(context, actor, body, 'Edited the cleanup items and instructions'),
    ),
  ];
}
