import { reportActionRoutes } from '@fingerpost/domain/routes/report-actions';
import type { ServiceContext } from '../services/context';
import { markDuplicate, unmarkDuplicate } from '../services/reports/duplicates';
import { lodgeReport } from '../services/reports/submission';
import { updateReport, updateReports } from '../services/reports/updates';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindReportActionRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(reportActionRoutes.changeStatus, ({ actor, id, body }) =>
      updateReport(context, actor, id, body),
    ),
    bindRoute(reportActionRoutes.changeMany, ({ actor, body }) =>
      updateReports(context, actor, body.ids, body),
    ),
    bindRoute(reportActionRoutes.markDuplicate, ({ actor, id, body }) =>
      markDuplicate(context, actor, id, body.original_id),
    ),
    bindRoute(reportActionRoutes.unmarkDuplicate, ({ actor, id }) => unmarkDuplicate(context, actor, id)),
    bindRoute(reportActionRoutes.lodge, ({ actor, body }) => lodgeReport(context, actor, body)),
  ];
}
