import { type Ground, GROUND_STATUS_LABELS } from '../records/grounds';
import { groundNoteSchema, groundStatusSchema } from '../schemas/grounds';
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
      schema: groundStatusSchema,
      choices: GROUND_STATUS_LABELS,
      defaultValue: 'open',
    },
    note: createNullableField('Note', 'text', groundNoteSchema),
    next_inspection_at: createNullableField('Next inspection', 'timestamp', timestampSchema),
  },
  getTitle: (ground) => ground.name,
} satisfies ListDescription<Ground>;
