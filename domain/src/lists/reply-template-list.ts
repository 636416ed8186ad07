import * as v from 'valibot';
import type { ReplyTemplate } from '../records/report-desk';
import { REPORT_STATUS_LABELS, REPORT_STATUSES } from '../records/reports';
import { createNullableField, createRequiredTextField, type ListDescription } from './field';

const TARGET_STATUSES = REPORT_STATUSES.filter((status) => status !== 'submitted');

export const replyTemplateList: ListDescription<ReplyTemplate> = {
  title: 'Reply templates',
  singular: 'reply template',
  fields: {
    title: createRequiredTextField('Name', 60),
    body: createRequiredTextField('Reply', 1000, 'longText'),
    status: {
      ...createNullableField('Sets the status to', 'choice', v.picklist(TARGET_STATUSES, 'Choose a status.')),
      choices: Object.fromEntries(TARGET_STATUSES.map((status) => [status, REPORT_STATUS_LABELS[status]])),
    },
  },
  getTitle: (template) => template.title,
};
