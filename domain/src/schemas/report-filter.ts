import * as v from 'valibot';
import { REPORT_CATEGORIES, REPORT_STATUSES } from '../records/reports';
import { createParameterSchema } from './query-parameter';
import { createTextSchema } from './text';
import { calendarDateSchema, idSchema } from './values';

const dateParameterSchema = createParameterSchema(calendarDateSchema);

/** Every condition must hold. Date ranges are inclusive days in the village's time zone. */
export const reportFilterSchema = v.object({
  status: createParameterSchema(v.picklist([...REPORT_STATUSES, 'open', 'all'])),
  category: createParameterSchema(v.picklist(REPORT_CATEGORIES)),
  /** A staff member's id, or `none`. */
  assignee: createParameterSchema(v.union([v.literal('none'), idSchema], 'Choose a staff member.')),
  overdue: createParameterSchema(v.picklist(['true', 'false'])),
  q: createParameterSchema(createTextSchema(254)),
  received_from: dateParameterSchema,
  received_to: dateParameterSchema,
  resolved_from: dateParameterSchema,
  resolved_to: dateParameterSchema,
  order: createParameterSchema(v.picklist(['newest', 'oldest'])),
});

export type ReportFilter = v.InferOutput<typeof reportFilterSchema>;
