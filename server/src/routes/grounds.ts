import { html } from '@fingerpost/domain/html';
import { groundRoutes } from '@fingerpost/domain/routes/grounds';
import type { ServiceContext } from '../services/context';
import { buildUnsubscribePagePath, unsubscribeFromAlerts } from '../services/grounds/alert-emails';
import { setGroundStatuses } from '../services/grounds/status';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindGroundRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(groundRoutes.setStatus, ({ actor, body }) => setGroundStatuses(context, actor, body)),
    bindRoute(groundRoutes.unsubscribe, ({ query }) => unsubscribeFromAlerts(context, query.token)),
    bindRoute(groundRoutes.redirectToUnsubscribePage, ({ query }) => ({
      contentType: 'text/html',
      body: html`<meta http-equiv="refresh" content="0;url=${buildUnsubscribePagePath(query.token)}" />`
        .source,
    })),
  ];
}
