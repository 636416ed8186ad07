import { staffMemberRoutes } from '@fingerpost/domain/routes/staff-members';
import { addStaffMember, listStaffMembers, removeStaffMember } from '../services/account/staff-members';
import type { ServiceContext } from '../services/context';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindStaffMemberRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(staffMemberRoutes.list, () => listStaffMembers(context)),
    bindRoute(staffMemberRoutes.add, ({ actor, body }) => addStaffMember(context, actor, body.email)),
    bindRoute(staffMemberRoutes.remove, ({ actor, id }) => removeStaffMember(context, actor, id)),
  ];
}
