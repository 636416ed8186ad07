import { accountRoutes } from '@fingerpost/domain/routes/account';
import { exportPersonalData } from '../services/account/data-export';
import { deleteAccount } from '../services/account/deletion';
import { saveProfile } from '../services/account/profile';
import type { ServiceContext } from '../services/context';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindAccountRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(accountRoutes.get, ({ actor }) => actor),
    bindRoute(accountRoutes.update, ({ actor, sessionToken, body }) =>
      saveProfile(context, actor, sessionToken, body),
    ),
    bindRoute(accountRoutes.delete, ({ actor }) => deleteAccount(context, actor)),
    bindRoute(accountRoutes.exportData, ({ actor }) => exportPersonalData(context, actor)),
  ];
}
