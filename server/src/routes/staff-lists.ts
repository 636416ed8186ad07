import { LIST_NAMES } from '@fingerpost/domain/lists/names';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import type { ServiceContext } from '../services/context';
import { createStaffListService } from '../services/lists/staff-lists';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindStaffListRoutes(context: ServiceContext): RouteBinding[] {
  return LIST_NAMES.flatMap((listName) => {
    const routes = getStaffListRoutes(listName);
    const service = createStaffListService(context, listName);
    return [
      bindRoute(routes.list, () => service.listRecords()),
      bindRoute(routes.get, ({ id }) => service.getRecord(id)),
      bindRoute(routes.create, ({ actor, body }) => service.createRecord(actor, body)),
      bindRoute(routes.update, ({ actor, id, body }) => service.updateRecord(actor, id, body)),
      bindRoute(routes.delete, ({ actor, id }) => service.deleteRecord(actor, id)),
    ];
  });
}
