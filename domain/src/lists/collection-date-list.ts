import type { CollectionDate } from '../records/bookings';
import { createIntegerSchema } from '../schemas/values';
import { formatDate } from '../time/format';
import { createDateField, type ListDescription } from './field';

export const collectionDateList = {
  title: 'Collection dates',
  singular: 'collection date',
  fields: {
    date: createDateField('Date'),
    slots: {
      label: 'Slots',
      kind: 'integer',
      schema: createIntegerSchema(0, 100_000),
      hint: 'How many households the crew can visit that day.',
    },
  },
  getTitle: (collectionDate) => formatDate(collectionDate.date, 'full'),
} satisfies ListDescription<CollectionDate>;
