import type { FieldErrors } from '@fingerpost/domain/records/common';
import type { Refusal } from '@fingerpost/domain/rules/refusal';
import { REQUIRED_MESSAGE } from '@fingerpost/domain/schemas/text';
import { formatList } from '@fingerpost/domain/text';

const MAX_NAMED_FIELDS = 10;

export type ErrorKind =
  | 'malformed'
  | 'unauthenticated'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'tooLarge'
  | 'invalid'
  | 'rateLimited'
  | 'unavailable';

/** An expected failure. Its `message` is shown to the user. */
export class ServiceError extends Error {
  constructor(
    readonly kind: ErrorKind,
    readonly code: string,
    message: string,
    readonly details: { fields?: FieldErrors; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }
}

/** A single message stands for the whole error, unless it makes sense only beside its field. */
function summarizeFieldErrors(fields: FieldErrors): string {
  const [message = REQUIRED_MESSAGE, ...otherMessages] = Object.values(fields);
  if (message !== REQUIRED_MESSAGE && otherMessages.length === 0) return message;
  return `Some details need another look: ${formatList(Object.keys(fields).slice(0, MAX_NAMED_FIELDS))}.`;
}

export function createValidationError(fields: FieldErrors): ServiceError {
  return new ServiceError('invalid', 'invalid_input', summarizeFieldErrors(fields), { fields });
}

export function createRefusalError({ kind = 'conflict', code, message, field }: Refusal): ServiceError {
  return new ServiceError(kind, code, message, field ? { fields: { [field]: message } } : {});
}

export function assertAllowed(refusal: Refusal | null | undefined): void {
  if (refusal) throw createRefusalError(refusal);
}

export function createTooLargeError(field: string, message: string): ServiceError {
  return new ServiceError('tooLarge', 'too_large', message, { fields: { [field]: message } });
}

export function createNotFoundError(subject: string): ServiceError {
  return new ServiceError('notFound', 'not_found', `That ${subject} could not be found.`);
}

export function createUnauthenticatedError(): ServiceError {
  return new ServiceError('unauthenticated', 'sign_in_required', 'Please sign in to continue.');
}

export function createStaffOnlyError(): ServiceError {
  return new ServiceError('forbidden', 'staff_only', 'Only council staff can do that.');
}

/** Rejects a write based on an outdated copy. A write that names no version is accepted. */
export function assertCurrentVersion(record: { version: number }, expectedVersion: number | undefined): void {
  if (expectedVersion === undefined || expectedVersion === record.version) return;
  throw new ServiceError(
    'conflict',
    'version_conflict',
    'Someone else changed this while you were editing, so your changes were not saved.',
  );
}
