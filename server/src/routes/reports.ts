import { reportRoutes } from '@fingerpost/domain/routes/reports';
import type { ServiceContext } from '../services/context';
import { followReport, unfollowReport } from '../services/reports/following';
import {
  listNearbyReports,
  listResidentReports,
  loadReport,
  loadReportPhoto,
} from '../services/reports/reading';
import { submitReport } from '../services/reports/submission';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindReportRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(reportRoutes.list, ({ actor }) => listResidentReports(context, actor)),
    bindRoute(reportRoutes.create, ({ actor, body, file }) =>
      submitReport(context, actor, body, file?.data ?? null),
    ),
    bindRoute(reportRoutes.get, ({ actor, id }) => loadReport(context, actor, id)),
    bindRoute(reportRoutes.getPhoto, async ({ actor, id }) => ({
      contentType: 'image/jpeg',
      body: await loadReportPhoto(context, actor, id),
    })),
    bindRoute(reportRoutes.listNearby, ({ actor, query }) => listNearbyReports(context, actor, query)),
    bindRoute(reportRoutes.follow, ({ actor, id }) => followReport(context, actor, id)),
    bindRoute(reportRoutes.unfollow, ({ actor, id }) => unfollowReport(context, actor, id)),
  ];
}
