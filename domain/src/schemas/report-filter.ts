import * as v from 'valibot';
import { REPORT_CATEGORIES, REPORT_STATUSES } from '../records/reports';
import { createTextSchema } from './text';
import { calendarDateSchema, idSchema } from './values';

/** A query parameter that may be absent or, as in `?status=`, empty. */
function createParameterSchema<Input extends string, Output>(schema: v.GenericSchema<Input, Output>) {
  return v.optional(
    v.pipe(
      v.custom<Input>(() => true),
      v.transform((value) => value || undefined),
      v.optional(schema),
    ),
  );
}

const dateParameterSchema = createParameterSchema(calendarDateSchema);

/** Every condition must hold. Date ranges are inclusive days in the village's time zone. */
export const reportFilterSchema = v.object({
  status: createParameterSchema(v.picklist([...REPORT_STATUSES, 'open', 'all'], 'Choose a status.')),
  category: createParameterSchema(v.picklist(REPORT_CATEGORIES, 'Choose a category.')),
  /** A staff member's id, or `none`. */
  assignee: createParameterSchema(v.union([v.literal('none'), idSchema], 'Choose a staff member.')),
  overdue: createParameterSchema(v.picklist(['true', 'false'], 'Choose true or false.')),
  q: createParameterSchema(createTextSchema(254)),
  received_from: dateParameterSchema,
  received_to: dateParameterSchema,
  resolved_from: dateParameterSchema,
  resolved_to: dateParameterSchema,
  order: createParameterSchema(v.picklist(['newest', 'oldest'], 'Choose newest or oldest.')),
});

export type ReportFilter = v.InferOutput<typeof reportFilterSchema>;
