import * as v from 'valibot';
import type { Page } from '../records/common';
import type { PhoneListEntry } from '../records/phone-calls';
import type { CategoryPolicy, DeskReport, DeskReportDetail, ReportNote } from '../records/report-desk';
import { REPORT_CATEGORIES } from '../records/reports';
import { createParameterSchema } from '../schemas/query-parameter';
import { reportFilterSchema } from '../schemas/report-filter';
import { allowBlank, createRequiredTextSchema, emailSchema } from '../schemas/text';
import { createIntegerSchema, idSchema, versionSchema } from '../schemas/values';
import { defineRoutes, describeJsonReply, EMPTY_REPLY, FILE_REPLY } from './route';

const categoryPolicySchema = v.object({
  category: v.picklist(REPORT_CATEGORIES, 'Choose a category.'),
  target_days: v.nullable(createIntegerSchema(1, 365)),
  team_email: allowBlank(emailSchema),
  version: v.optional(versionSchema),
});

export type CategoryPolicyUpdate = v.InferOutput<typeof categoryPolicySchema>;

const newNoteSchema = v.object({
  id: v.optional(idSchema),
  text: createRequiredTextSchema(2000, 'Write the note first.'),
});

export type NewReportNote = v.InferOutput<typeof newNoteSchema>;

export const reportDeskRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/staff/reports',
    access: 'staff',
    query: v.object({ ...reportFilterSchema.entries, cursor: createParameterSchema(idSchema) }),
    reply: describeJsonReply<Page<DeskReport>>(),
  },
  count: {
    method: 'GET',
    path: '/staff/reports/count',
    access: 'staff',
    query: reportFilterSchema,
    reply: describeJsonReply<{ count: number }>(),
  },
  exportCsv: {
    method: 'GET',
    path: '/staff/reports.csv',
    access: 'staff',
    query: reportFilterSchema,
    reply: FILE_REPLY,
  },
  get: {
    method: 'GET',
    path: '/staff/reports/:id',
    access: 'staff',
    reply: describeJsonReply<DeskReportDetail>(),
  },
  addNote: {
    method: 'POST',
    path: '/staff/reports/:id/notes',
    access: 'staff',
    body: newNoteSchema,
    status: 201,
    reply: describeJsonReply<ReportNote>(),
  },
  listPolicies: {
    method: 'GET',
    path: '/staff/category-policies',
    access: 'staff',
    reply: describeJsonReply<CategoryPolicy[]>(),
  },
  updatePolicies: {
    method: 'PATCH',
    path: '/staff/category-policies',
    access: 'staff',
    body: v.object({
      policies: v.pipe(v.array(categoryPolicySchema), v.maxLength(REPORT_CATEGORIES.length)),
    }),
    reply: describeJsonReply<CategoryPolicy[]>(),
  },
  listPhoneCalls: {
    method: 'GET',
    path: '/staff/phone-calls',
    access: 'staff',
    reply: describeJsonReply<PhoneListEntry[]>(),
  },
  completePhoneCall: {
    method: 'DELETE',
    path: '/staff/phone-calls/:id',
    access: 'staff',
    reply: EMPTY_REPLY,
  },
});
