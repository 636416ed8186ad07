import * as v from 'valibot';
import { type Ground, GROUND_STATUS_LABELS, GROUND_STATUSES } from '../records/grounds';
import { createTextSchema } from '../schemas/text';
import { timestampSchema } from '../schemas/values';
import { createNullableField, type ListDescription, nameField } from './field';

export const groundList = {
  title: 'Grounds',
  singular: 'ground',
  fields: {
    name: nameField,
    status: {
      label: 'Status',
      kind: 'choice',
      schema: v.picklist(GROUND_STATUSES, 'Choose a status.'),
      choices: GROUND_STATUS_LABELS,
      defaultValue: 'open',
    },
    note: createNullableField('Note', 'text', createTextSchema(300)),
    next_inspection_at: createNullableField('Next inspection', 'timestamp', timestampSchema),
  },
  getTitle: (ground) => ground.name,
} satisfies ListDescription<Ground>;
