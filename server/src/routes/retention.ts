import { retentionRoutes } from '@fingerpost/domain/routes/retention';
import { previewRetention, saveRetentionPeriod } from '../services/account/retention';
import type { ServiceContext } from '../services/context';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindRetentionRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(retentionRoutes.preview, ({ query }) => previewRetention(context, query.months)),
    bindRoute(retentionRoutes.update, ({ actor, body }) => saveRetentionPeriod(context, actor, body)),
  ];
}
