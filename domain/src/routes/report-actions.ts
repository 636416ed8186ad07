import * as v from 'valibot';
import { type ManagedReport, REPORT_STATUSES, type ReportStatus } from '../records/reports';
import { callerSchema } from '../schemas/caller';
import { allowBlank, createTextSchema } from '../schemas/text';
import { idSchema } from '../schemas/values';
import { newReportSchema } from './reports';
import { defineRoutes, describeJsonReply } from './route';

export const MAX_BATCH_SIZE = 200;

const NO_CHANGE_MESSAGE = 'Choose a status or write a reply.';
const NO_REASON_MESSAGE = 'Give the reporter a reason for rejecting this.';

/** A field that is undefined is left as it is. `note` is a reply to the reporter. */
export interface ReportUpdate {
  status?: ReportStatus;
  note?: string | null;
  assignee_id?: string | null;
}

function hasChange({ status, note, assignee_id }: ReportUpdate): boolean {
  return status !== undefined || Boolean(note) || assignee_id !== undefined;
}

function hasReasonIfRejected({ status, note }: ReportUpdate): boolean {
  return status !== 'rejected' || Boolean(note);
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
      v.forward(
        v.check((update) => hasChange(update), NO_CHANGE_MESSAGE),
        ['note'],
      ),
      v.forward(
        v.check((update) => hasReasonIfRejected(update), NO_REASON_MESSAGE),
        ['note'],
      ),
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
      v.forward(
        v.check((update) => hasChange(update), NO_CHANGE_MESSAGE),
        ['note'],
      ),
      v.forward(
        v.check((update) => hasReasonIfRejected(update), NO_REASON_MESSAGE),
        ['note'],
      ),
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
