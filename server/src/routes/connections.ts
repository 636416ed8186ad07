import { connectionRoutes } from '@fingerpost/domain/routes/connections';
import { listConnections, loadSetupState } from '../services/connections';
import type { ServiceContext } from '../services/context';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindConnectionRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(connectionRoutes.list, () => listConnections(context)),
    bindRoute(connectionRoutes.getSetup, () => loadSetupState(context)),
  ];
}
