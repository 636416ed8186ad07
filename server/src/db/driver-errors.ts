import { DatabaseError } from 'pg';
import {
  QueryFailedError,
  QueryRunnerAlreadyReleasedError,
  QueryRunnerProviderAlreadyReleasedError,
} from 'typeorm';
import { type ErrorKind, ServiceError } from '../errors';

const DEADLOCK_DETECTED = '40P01';
// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), and Node's socket errors.
const UNAVAILABLE_CODE = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg raises these without a code.
const UNAVAILABLE_MESSAGE =
  /Connection terminated|connection error and is not queryable|timeout exceeded when trying to connect/;

/** The constraints that user input can violate. Any other violation is a defect. */
const CONSTRAINT_ERRORS: Record<string, { kind: ErrorKind; field: string; message: string }> = {
  offers_business_id_fkey: {
    kind: 'invalid',
    field: 'business_id',
    message: 'Choose a business from the directory.',
  },
  collection_dates_date_key: {
    kind: 'conflict',
    field: 'date',
    message: 'There is already a collection on that date.',
  },
  car_parks_external_id_key: {
    kind: 'conflict',
    field: 'external_id',
    message: 'Another car park already has that feed ID.',
  },
};

function getDatabaseError(error: unknown): DatabaseError | undefined {
  return error instanceof QueryFailedError && error.driverError instanceof DatabaseError
    ? error.driverError
    : undefined;
}

export function isDeadlockError(error: unknown): boolean {
  return getDatabaseError(error)?.code === DEADLOCK_DETECTED;
}

export function isDatabaseUnavailableError(error: Error & { code?: string }): boolean {
  return (
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    UNAVAILABLE_CODE.test(error.code ?? '') ||
    UNAVAILABLE_MESSAGE.test(error.message)
  );
}

export function translateConstraintError(error: unknown): unknown {
  const translation = CONSTRAINT_ERRORS[getDatabaseError(error)?.constraint ?? ''];
  if (!translation) return error;
  const { kind, field, message } = translation;
  return new ServiceError(kind, `${field}_rejected`, message, { fields: { [field]: message } });
}
