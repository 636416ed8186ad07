import * as v from 'valibot';
import { createRequiredTextSchema, createTextSchema } from './text';
import { idSchema, timestampSchema } from './values';

export const calendarEntrySchema = v.pipe(
  v.object({
    id: idSchema,
    title: createRequiredTextSchema(300),
    venue: createTextSchema(300),
    description: createTextSchema(10_000),
    starts_at: timestampSchema,
    ends_at: timestampSchema,
    all_day: v.boolean(),
  }),
  v.forward(
    v.check((entry) => entry.ends_at > entry.starts_at, 'The end must be after the start.'),
    ['ends_at'],
  ),
);

/** An event or a cleanup, as it goes into a person's own calendar. */
export type CalendarEntry = v.InferOutput<typeof calendarEntrySchema>;
