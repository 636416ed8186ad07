import * as v from 'valibot';
import { LIMITS } from '../limits';
import { LIST_NAMES, type ListName } from '../lists/names';
import { DATE_ORDERS, IMPORT_LIST_NAMES, type ImportListName, type ImportReply } from '../records/imports';
import { createParameterSchema } from '../schemas/query-parameter';
import { calendarDateSchema } from '../schemas/values';
import { describeJsonReply, FILE_REPLY, type Route } from './route';

const runOptionsSchema = v.object({
  // A blank value is refused, since treating `?dry_run` as absent would apply the import.
  dry_run: v.optional(v.picklist(['true', 'false'])),
  from: createParameterSchema(calendarDateSchema),
  to: createParameterSchema(calendarDateSchema),
});

const spreadsheetOptionsSchema = v.object({
  sheet: v.optional(v.string()),
  /** The field key of each column, or null to ignore the column. Replaces the automatic match. */
  columns: v.optional(v.pipe(v.string(), v.parseJson(), v.array(v.nullable(v.string())))),
  /** By field key, the text that every row has for a field without a column. */
  values: v.optional(v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.string()))),
  date_order: v.optional(v.picklist(DATE_ORDERS)),
});

export type SpreadsheetOptions = v.InferOutput<typeof spreadsheetOptionsSchema>;

export function getImportRoute(listName: ImportListName) {
  return {
    method: 'POST',
    path: `/staff/imports/${listName}`,
    access: 'staff',
    query: runOptionsSchema,
    // A `dry_run` part that was ignored would apply the import, so the body takes the query's options too.
    body: v.object({ ...runOptionsSchema.entries, ...spreadsheetOptionsSchema.entries }),
    upload: { field: 'file', maxBytes: LIMITS.importBytes },
    reply: describeJsonReply<ImportReply>(),
  } as const satisfies Route;
}

export function getExportRoute(listName: ListName) {
  return {
    method: 'GET',
    path: `/staff/${listName}.csv`,
    access: 'staff',
    reply: FILE_REPLY,
  } as const satisfies Route;
}

export const importRoutes: Record<string, Route> = Object.fromEntries(
  [...IMPORT_LIST_NAMES.map(getImportRoute), ...LIST_NAMES.map(getExportRoute)].map((route) => [
    route.path,
    route,
  ]),
);
