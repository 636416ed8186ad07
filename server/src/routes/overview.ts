import { overviewRoutes } from '@fingerpost/domain/routes/overview';
import type { ServiceContext } from '../services/context';
import { getWorkload } from '../services/desk/overview';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindOverviewRoutes(context: ServiceContext): RouteBinding[] {
  return [bindRoute(overviewRoutes.getWorkload, () => getWorkload(context))];
}
