import * as v from 'valibot';
import type { VillageEvent } from '../records/guide';
import { calendarDateSchema } from '../schemas/values';
import { defineRoutes, describeJsonReply } from './route';

export const eventSeriesRoutes = defineRoutes({
  /** Replies with the events that it added: none for a week that already has this event. */
  repeatWeekly: {
    method: 'POST',
    path: '/staff/events/:id/repeat',
    access: 'staff',
    body: v.object({ until: calendarDateSchema }),
    reply: describeJsonReply<VillageEvent[]>(),
  },
});
