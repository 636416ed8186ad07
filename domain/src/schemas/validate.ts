import * as v from 'valibot';
import type { FieldErrors } from '../records/common';
import { REQUIRED_MESSAGE } from './text';

type ValidationResult<Output> = { isValid: true; value: Output } | { isValid: false; errors: FieldErrors };

/** Replaces valibot's default messages, which name types and echo the input. */
function describeIssue({ input, type, expected }: v.BaseIssue<unknown>): string {
  if (input === undefined) return REQUIRED_MESSAGE;
  return type === 'picklist' ? `Use one of ${expected}.` : 'This is not a value that can be used here.';
}

export const VALIDATION_CONFIG: v.Config<v.BaseIssue<unknown>> = {
  abortPipeEarly: true,
  message: describeIssue,
};

/** Returns the first message for each field, keyed by its dotted path. The key `input` is the whole value. */
export function validateInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): ValidationResult<Output> {
  const result = v.safeParse(schema, input, VALIDATION_CONFIG);
  if (result.success) return { isValid: true, value: result.output };
  const errors: FieldErrors = {};
  for (const issue of result.issues) errors[v.getDotPath(issue) ?? 'input'] ??= issue.message;
  return { isValid: false, errors };
}
