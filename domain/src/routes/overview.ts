import type { Workload } from '../records/overview';
import { defineRoutes, describeJsonReply } from './route';

export const overviewRoutes = defineRoutes({
  getWorkload: {
    method: 'GET',
    path: '/staff/workload',
    access: 'staff',
    reply: describeJsonReply<Workload>(),
  },
});
