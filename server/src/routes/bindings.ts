import type { ServiceContext } from '../services/context';
import type { PublicCache } from '../services/public-cache';
import { bindAccountRoutes } from './account';
import { bindAuthRoutes } from './auth';
import { bindBookingRoutes } from './bookings';
import { bindConnectionRoutes } from './connections';
import { bindEventSeriesRoutes } from './event-series';
import { bindEventRoutes } from './events';
import { bindGroundRoutes } from './grounds';
import type { RouteBinding } from './http/binding';
import { bindImportRoutes } from './imports';
import { bindLibraryRoutes } from './library';
import { bindOverviewRoutes } from './overview';
import { bindParkingRoutes } from './parking';
import { bindPictureRoutes } from './pictures';
import { bindPublicRoutes } from './public';
import { bindReportActionRoutes } from './report-actions';
import { bindReportDeskRoutes } from './report-desk';
import { bindReportRoutes } from './reports';
import { bindRetentionRoutes } from './retention';
import { bindStaffBookingRoutes } from './staff-bookings';
import { bindStaffListRoutes } from './staff-lists';
import { bindStaffMemberRoutes } from './staff-members';

export function createBindings(context: ServiceContext, publicCache: PublicCache): RouteBinding[] {
  return [
    bindPublicRoutes(context, publicCache),
    bindAccountRoutes(context),
    bindAuthRoutes(context),
    bindBookingRoutes(context),
    bindConnectionRoutes(context),
    bindEventSeriesRoutes(context),
    bindEventRoutes(context, publicCache),
    bindGroundRoutes(context),
    bindImportRoutes(context),
    bindLibraryRoutes(context),
    bindOverviewRoutes(context),
    bindParkingRoutes(context),
    bindPictureRoutes(context),
    bindReportActionRoutes(context),
    bindReportDeskRoutes(context),
    bindReportRoutes(context),
    bindRetentionRoutes(context),
    bindStaffBookingRoutes(context),
    bindStaffListRoutes(context),
    bindStaffMemberRoutes(context),
  ].flat();
}
