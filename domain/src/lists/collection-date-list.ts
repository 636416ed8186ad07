import type { CollectionDate } from '../records/bookings';
import { MAX_SLOTS } from '../rules/collection-dates';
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
      schema: createIntegerSchema(0, MAX_SLOTS),
      hint: 'How many households the crew can visit that day.',
    },
  },
  getTitle: (collectionDate) => formatDate(collectionDate.date, 'full'),
} satisfies ListDescription<CollectionDate>;
