import type { FieldErrors } from '@fingerpost/domain/records/common';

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

export function createValidationError(fields: FieldErrors): ServiceError {
  const [firstMessage, ...otherMessages] = Object.values(fields);
  const message =
    firstMessage && otherMessages.length === 0 ? firstMessage : 'Some details need another look.';
  return new ServiceError('invalid', 'invalid_input', message, { fields });
}

export function createNotFoundError(subject: string): ServiceError {
  return new ServiceError('notFound', 'not_found', `That ${subject} could not be found.`);
}

export function createUnauthenticatedError(): ServiceError {
  return new ServiceError('unauthenticated', 'sign_in_required', 'Please sign in to continue.');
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
