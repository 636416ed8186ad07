import { accountRoutes } from '@fingerpost/domain/routes/account';
import { saveProfile } from '../services/account/profile';
import type { ServiceContext } from '../services/context';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindAccountRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(accountRoutes.get, ({ actor }) => actor),
    bindRoute(accountRoutes.update, ({ actor, sessionToken, body }) =>
      saveProfile(context, actor, sessionToken, body),
    ),
  ];
}
