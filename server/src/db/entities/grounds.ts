import type { Ground } from '@fingerpost/domain/records/grounds';
import { EntitySchema } from 'typeorm';
import { allowNull, text, timestamp, uuid, versionedColumns } from './columns';

export const groundEntity = new EntitySchema<Ground>({
  name: 'grounds',
  columns: {
    ...versionedColumns,
    name: text,
    status: text,
    note: allowNull(text),
    next_inspection_at: allowNull(timestamp),
    updated_by: allowNull(uuid),
  },
});
