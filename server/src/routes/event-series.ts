import { eventSeriesRoutes } from '@fingerpost/domain/routes/event-series';
import type { ServiceContext } from '../services/context';
import { repeatEventWeekly } from '../services/lists/event-series';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindEventSeriesRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(eventSeriesRoutes.repeatWeekly, ({ actor, id, body }) =>
      repeatEventWeekly(context, actor, id, body.until),
    ),
  ];
}
