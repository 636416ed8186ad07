import * as v from 'valibot';
import { type ManagedReport, REPORT_STATUSES, type ReportStatus } from '../records/reports';
import { createFieldRefusal, type Refusal } from '../rules/refusal';
import { callerSchema } from '../schemas/caller';
import { createRuleAction } from '../schemas/rule-action';
import { allowBlank, createTextSchema } from '../schemas/text';
import { idSchema } from '../schemas/values';
import { newReportSchema } from './reports';
import { defineRoutes, describeJsonReply } from './route';

export const MAX_BATCH_SIZE = 200;

/** A field that is undefined is left as it is. `note` is a reply to the reporter. */
export interface ReportUpdate {
  status?: ReportStatus;
  note?: string | null;
  assignee_id?: string | null;
}

function checkUpdate({ status, note, assignee_id }: ReportUpdate): Refusal | null {
  if (note) return null;
  if (status === 'rejected')
    return createFieldRefusal('note', 'Give the reporter a reason for rejecting this.');
  const hasChange = status !== undefined || assignee_id !== undefined;
  return hasChange ? null : createFieldRefusal('note', 'Choose a status or write a reply.');
}

const statusEntries = {
  status: v.optional(v.picklist(REPORT_STATUSES, 'Choose a status.')),
  note: v.optional(allowBlank(createTextSchema(2000)), null),
};

const reportReply = describeJsonReply<ManagedReport>();

export const reportActionRoutes = defineRoutes({
  changeStatus: {
    method: 'POST',
    path: '/staff/reports/:id/status',
    access: 'staff',
    body: v.pipe(
      v.object(statusEntries),
      createRuleAction((update) => checkUpdate(update)),
    ),
    reply: reportReply,
  },
  changeMany: {
    method: 'POST',
    path: '/staff/reports/batch',
    access: 'staff',
    body: v.pipe(
      v.object({
        ids: v.pipe(
          v.array(idSchema),
          v.nonEmpty('Choose at least one report.'),
          v.maxLength(MAX_BATCH_SIZE, `Change at most ${MAX_BATCH_SIZE} reports at once.`),
        ),
        ...statusEntries,
        assignee_id: v.nullish(idSchema),
      }),
      createRuleAction((update) => checkUpdate(update)),
    ),
    reply: describeJsonReply<ManagedReport[]>(),
  },
  markDuplicate: {
    method: 'POST',
    path: '/staff/reports/:id/duplicate',
    access: 'staff',
    body: v.object({ original_id: idSchema }),
    reply: reportReply,
  },
  unmarkDuplicate: {
    method: 'DELETE',
    path: '/staff/reports/:id/duplicate',
    access: 'staff',
    reply: reportReply,
  },
  lodge: {
    method: 'POST',
    path: '/staff/reports',
    access: 'staff',
    body: v.object({ ...newReportSchema.entries, caller: callerSchema }),
    status: 201,
    reply: reportReply,
  },
});
