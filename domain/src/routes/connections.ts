import type { ListName } from '../lists/names';
import type { Connection } from '../records/connections';
import { defineRoutes, describeJsonReply } from './route';

export const connectionRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/staff/connections',
    access: 'staff',
    reply: describeJsonReply<Connection[]>(),
  },
  getSetup: {
    method: 'GET',
    path: '/staff/setup',
    access: 'staff',
    reply: describeJsonReply<{ empty_lists: ListName[] }>(),
  },
});
