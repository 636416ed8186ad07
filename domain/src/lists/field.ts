import * as v from 'valibot';
import type { VersionedRecord } from '../records/common';
import type { Refusal } from '../rules/refusal';
import {
  allowBlank,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  phoneSchema,
} from '../schemas/text';
import { booleanSchema, calendarDateSchema, pictureUrlSchema, timestampSchema } from '../schemas/values';

/** Selects a field's form control and its conversion to and from a spreadsheet cell. */
export type FieldKind =
  | 'text'
  | 'longText'
  | 'category'
  | 'phone'
  | 'email'
  | 'website'
  | 'integer'
  | 'boolean'
  | 'choice'
  | 'date'
  | 'timestamp'
  | 'picture'
  | 'latitude'
  | 'longitude'
  | 'weeklyHours'
  | 'business';

export const TEXT_KINDS: FieldKind[] = ['text', 'longText', 'category', 'phone', 'email', 'website'];

export interface Field<Value = unknown> {
  label: string;
  kind: FieldKind;
  schema: v.GenericSchema<unknown, Value>;
  /** The value when a create omits the field. A field without one is required. */
  defaultValue?: Value;
  hint?: string;
  /** A live value that scripts may send. It is not in the form, and does not raise `version`. */
  isReading?: boolean;
  /** For kind `choice`: the label of each value. */
  choices?: Record<string, string>;
}

/** The single description of a staff list, from which its routes, form, import and export derive. */
export interface ListDescription<Item> {
  title: string;
  singular: string;
  /** The editable fields, in form and export order. */
  fields: { [Key in Exclude<keyof Item, keyof VersionedRecord>]?: Field<Item[Key]> };
  getTitle(record: Item): string;
  /** Validates the constraints that involve several fields. */
  checkRecord?(record: Item): Refusal | null;
}

export function createRequiredTextField(
  label: string,
  maxLength: number,
  kind: FieldKind = 'text',
): Field<string> {
  return { label, kind, schema: createRequiredTextSchema(maxLength) };
}

/** An optional field that stores the empty string when blank. */
export function createTextField(label: string, maxLength: number, kind: FieldKind = 'text'): Field<string> {
  return { label, kind, schema: v.nullable(createTextSchema(maxLength), ''), defaultValue: '' };
}

/** An optional field that stores null when blank. */
export function createNullableField<Value>(
  label: string,
  kind: FieldKind,
  schema: v.GenericSchema<unknown, Value>,
): Field<Value | null> {
  return { label, kind, schema: allowBlank(schema), defaultValue: null };
}

export function createBooleanField(label: string, defaultValue: boolean, hint?: string): Field<boolean> {
  return { label, kind: 'boolean', schema: booleanSchema, defaultValue, hint };
}

export function createDateField(label: string): Field<string> {
  return { label, kind: 'date', schema: calendarDateSchema };
}

export function createTimestampField(label: string): Field<string> {
  return { label, kind: 'timestamp', schema: timestampSchema };
}

export const nameField = createRequiredTextField('Name', 120);
export const titleField = createRequiredTextField('Title', 200);
export const categoryField = createRequiredTextField('Category', 60, 'category');
export const descriptionField = createTextField('Description', 4000, 'longText');
export const phoneField = createNullableField('Phone', 'phone', phoneSchema);
export const emailField = createNullableField('Email', 'email', emailSchema);
export const pictureField = createNullableField('Picture', 'picture', pictureUrlSchema);
