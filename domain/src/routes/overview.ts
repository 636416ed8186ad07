import * as v from 'valibot';
import type { ListedActivityEntry } from '../records/activity';
import type { Page } from '../records/common';
import type { Overview, Workload } from '../records/overview';
import { createParameterSchema } from '../schemas/query-parameter';
import { createTextSchema } from '../schemas/text';
import { idSchema } from '../schemas/values';
import { defineRoutes, describeJsonReply } from './route';

export const OVERVIEW_WEEK_COUNTS = ['4', '12', '52'] as const;
export type OverviewWeekCount = (typeof OVERVIEW_WEEK_COUNTS)[number];
export const DEFAULT_OVERVIEW_WEEK_COUNT: OverviewWeekCount = '12';

export const overviewRoutes = defineRoutes({
  getWorkload: {
    method: 'GET',
    path: '/staff/workload',
    access: 'staff',
    reply: describeJsonReply<Workload>(),
  },
  getOverview: {
    method: 'GET',
    path: '/staff/overview',
    access: 'staff',
    query: v.object({
      weeks: createParameterSchema(v.picklist(OVERVIEW_WEEK_COUNTS)),
    }),
    reply: describeJsonReply<Overview>(),
  },
  listActivity: {
    method: 'GET',
    path: '/staff/activity',
    access: 'staff',
    query: v.object({
      actor_id: createParameterSchema(idSchema),
      subject_type: createParameterSchema(createTextSchema(40)),
      subject_id: createParameterSchema(idSchema),
      cursor: createParameterSchema(v.pipe(v.string(), v.regex(/^\d{1,10}$/))),
    }),
    reply: describeJsonReply<Page<ListedActivityEntry>>(),
  },
});
