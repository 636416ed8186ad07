import * as v from 'valibot';
import type { StaffMember } from '../records/account';
import { emailSchema } from '../schemas/text';
import { defineRoutes, describeJsonReply, EMPTY_REPLY } from './route';

export const staffMemberRoutes = defineRoutes({
  list: { method: 'GET', path: '/staff/members', access: 'staff', reply: describeJsonReply<StaffMember[]>() },
  add: {
    method: 'POST',
    path: '/staff/members',
    access: 'staff',
    body: v.object({ email: emailSchema }),
    status: 201,
    reply: describeJsonReply<StaffMember>(),
  },
  remove: { method: 'DELETE', path: '/staff/members/:id', access: 'staff', reply: EMPTY_REPLY },
});
