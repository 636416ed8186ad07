import { DEFAULT_OVERVIEW_WEEK_COUNT, overviewRoutes } from '@fingerpost/domain/routes/overview';
import type { ServiceContext } from '../services/context';
import { listActivity } from '../services/desk/activity';
import { getOverview, getWorkload } from '../services/desk/overview';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindOverviewRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(overviewRoutes.getWorkload, () => getWorkload(context)),
    bindRoute(overviewRoutes.getOverview, ({ query }) =>
      getOverview(context, Number(query.weeks ?? DEFAULT_OVERVIEW_WEEK_COUNT)),
    ),
    bindRoute(overviewRoutes.listActivity, ({ query }) => listActivity(context, query)),
  ];
}
