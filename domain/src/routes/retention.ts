import * as v from 'valibot';
import type { CalendarDate } from '../records/common';
import type { CouncilOptions } from '../records/village';
import { createIntegerSchema, versionSchema } from '../schemas/values';
import { defineRoutes, describeJsonReply } from './route';

/** The records that a retention period would erase today. */
export interface RetentionPreview {
  cutoff_date: CalendarDate;
  report_count: number;
  photo_count: number;
  booking_count: number;
}

const monthsSchema = createIntegerSchema(1, 1200);

export const retentionRoutes = defineRoutes({
  preview: {
    method: 'GET',
    path: '/staff/retention/preview',
    access: 'staff',
    query: v.object({ months: v.pipe(v.string(), v.transform(Number), monthsSchema) }),
    reply: describeJsonReply<RetentionPreview>(),
  },
  update: {
    method: 'PATCH',
    path: '/staff/retention',
    access: 'staff',
    body: v.object({ retention_months: v.nullable(monthsSchema), version: v.optional(versionSchema) }),
    reply: describeJsonReply<CouncilOptions>(),
  },
});
