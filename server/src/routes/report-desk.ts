import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import type { ServiceContext } from '../services/context';
import { listCategoryPolicies, saveCategoryPolicies } from '../services/desk/category-policies';
import { completePhoneCall, listPhoneCalls } from '../services/desk/phone-calls';
import { getDeskReport } from '../services/desk/report-detail';
import { exportReports } from '../services/desk/report-export';
import { addReportNote } from '../services/desk/report-notes';
import { countDeskReports, listDeskReports } from '../services/desk/report-queue';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindReportDeskRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(reportDeskRoutes.list, ({ query }) => listDeskReports(context, query)),
    bindRoute(reportDeskRoutes.count, ({ query }) => countDeskReports(context, query)),
    bindRoute(reportDeskRoutes.exportCsv, ({ query }) => exportReports(context, query)),
    bindRoute(reportDeskRoutes.get, ({ actor, id }) => getDeskReport(context, actor, id)),
    bindRoute(reportDeskRoutes.addNote, ({ actor, id, body }) => addReportNote(context, actor, id, body)),
    bindRoute(reportDeskRoutes.listPolicies, () => listCategoryPolicies(context)),
    bindRoute(reportDeskRoutes.updatePolicies, ({ actor, body }) =>
      saveCategoryPolicies(context, actor, body.policies),
    ),
    bindRoute(reportDeskRoutes.listPhoneCalls, () => listPhoneCalls(context)),
    bindRoute(reportDeskRoutes.completePhoneCall, ({ actor, id }) => completePhoneCall(context, actor, id)),
  ];
}
