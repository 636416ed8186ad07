import type { PhoneCall } from '@fingerpost/domain/records/phone-calls';
import type { CategoryPolicy, ReplyTemplate, ReportNote } from '@fingerpost/domain/records/report-desk';
import { EntitySchema } from 'typeorm';
import { allowNull, integer, primaryUuid, text, timestamp, uuid, versionedColumns } from './columns';

export const reportNoteEntity = new EntitySchema<ReportNote>({
  name: 'report_notes',
  columns: { id: primaryUuid, report_id: uuid, author_id: allowNull(uuid), text, at: timestamp },
});

export const replyTemplateEntity = new EntitySchema<ReplyTemplate>({
  name: 'reply_templates',
  columns: { ...versionedColumns, title: text, body: text, status: allowNull(text) },
});

export const categoryPolicyEntity = new EntitySchema<CategoryPolicy>({
  name: 'category_policies',
  columns: {
    category: { ...text, primary: true },
    target_days: allowNull(integer),
    team_email: allowNull(text),
    version: integer,
  },
});

export const phoneCallEntity = new EntitySchema<PhoneCall>({
  name: 'phone_calls',
  columns: {
    id: primaryUuid,
    report_id: allowNull(uuid),
    booking_id: allowNull(uuid),
    message: text,
    created_at: timestamp,
  },
});
