import type { ActivityEntry } from '@fingerpost/domain/records/activity';
import type { ConnectionState } from '@fingerpost/domain/records/connections';
import type { CouncilOptions } from '@fingerpost/domain/records/village';
import { EntitySchema } from 'typeorm';
import { allowNull, boolean, integer, text, timestamp, uuid } from './columns';

export const councilOptionsEntity = new EntitySchema<CouncilOptions & { singleton: boolean }>({
  name: 'council_options',
  columns: {
    singleton: { ...boolean, primary: true },
    cleanup_items: { ...text, array: true },
    cleanup_exclusions: text,
    cleanup_instructions: text,
    retention_months: allowNull(integer),
    version: integer,
  },
});

export const activityEntity = new EntitySchema<ActivityEntry>({
  name: 'activity_entries',
  columns: {
    id: { ...integer, primary: true, generated: true },
    at: timestamp,
    actor_id: allowNull(uuid),
    subject_type: text,
    subject_id: allowNull(uuid),
    summary: text,
  },
});

export const connectionStateEntity = new EntitySchema<ConnectionState>({
  name: 'connection_states',
  columns: {
    name: { ...text, primary: true },
    last_success_at: allowNull(timestamp),
    last_error_at: allowNull(timestamp),
    last_error: allowNull(text),
  },
});
