import type { EntitySchemaColumnOptions as Column } from 'typeorm';

// Entities map columns only. Constraints, indexes and triggers are declared once, in the migrations.

export const uuid: Column = { type: 'uuid' };
export const primaryUuid: Column = { type: 'uuid', primary: true };
export const text: Column = { type: 'text' };
export const integer: Column = { type: 'integer' };
export const float: Column = { type: 'double precision' };
export const boolean: Column = { type: 'boolean' };
export const bytes: Column = { type: 'bytea' };
export const json: Column = { type: 'jsonb' };
export const date: Column = { type: 'date' };

export const timestamp: Column = {
  type: 'timestamp with time zone',
  transformer: { to: (value: unknown) => value, from: (value: Date | null) => value && value.toISOString() },
};

export function allowNull(column: Column): Column {
  return { ...column, nullable: true };
}

export const versionedColumns = { id: primaryUuid, version: integer, updated_at: timestamp };

export const ownerColumns = {
  user_id: allowNull(uuid),
  caller_name: allowNull(text),
  caller_phone: allowNull(text),
};
