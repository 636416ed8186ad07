import { LIST_NAMES, PUBLIC_LIST_NAMES } from '../lists/names';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { bookingRoutes } from './bookings';
import { connectionRoutes } from './connections';
import { eventSeriesRoutes } from './event-series';
import { eventRoutes } from './events';
import { groundRoutes } from './grounds';
import { importRoutes } from './imports';
import { libraryRoutes } from './library';
import { overviewRoutes } from './overview';
import { parkingRoutes } from './parking';
import { pictureRoutes } from './pictures';
import { getPublicListRoute, publicRoutes } from './public';
import { reportActionRoutes } from './report-actions';
import { reportDeskRoutes } from './report-desk';
import { reportRoutes } from './reports';
import { retentionRoutes } from './retention';
import type { Route } from './route';
import { staffBookingRoutes } from './staff-bookings';
import { getStaffListRoutes } from './staff-lists';
import { staffMemberRoutes } from './staff-members';

const ROUTE_GROUPS: Record<string, Route>[] = [
  publicRoutes,
  ...LIST_NAMES.map(getStaffListRoutes),
  accountRoutes,
  authRoutes,
  bookingRoutes,
  connectionRoutes,
  eventSeriesRoutes,
  eventRoutes,
  groundRoutes,
  importRoutes,
  libraryRoutes,
  overviewRoutes,
  parkingRoutes,
  pictureRoutes,
  reportActionRoutes,
  reportDeskRoutes,
  reportRoutes,
  retentionRoutes,
  staffBookingRoutes,
  staffMemberRoutes,
];

/** Every API route. The app imports single groups instead, to keep staff routes out of its first load. */
export const ROUTE_TABLE: Route[] = [
  ...PUBLIC_LIST_NAMES.map(getPublicListRoute),
  ...ROUTE_GROUPS.flatMap((group) => Object.values(group)),
];
