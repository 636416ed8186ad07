import type { ErrorReply } from '@fingerpost/domain/records/common';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseUnavailableError } from '../../db/driver-errors';
import { type ErrorKind, ServiceError } from '../../errors';
import type { Logger } from '../../logger';

const STATUS_CODES: Record<ErrorKind, number> = {
  malformed: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  invalid: 422,
  rateLimited: 429,
  unavailable: 503,
};

function describeError(error: Error & { status?: number }): ErrorReply & { status: number } {
  if (error instanceof ServiceError) {
    return {
      status: STATUS_CODES[error.kind],
      code: error.code,
      message: error.message,
      fields: error.details.fields,
    };
  }
  // Express marks a URL that it cannot decode with a 4xx `status`.
  if (error.status && error.status < 500) {
    return { status: error.status, code: 'malformed_request', message: 'That address could not be read.' };
  }
  if (isDatabaseUnavailableError(error)) {
    return {
      status: 503,
      code: 'database_unavailable',
      message: 'The service is briefly unavailable. Please try again.',
    };
  }
  return {
    status: 500,
    code: 'internal_error',
    message: 'Something went wrong on our side. Please try again.',
  };
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognizes an error handler by its four parameters.
  return (error: Error, _request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      logger.warn({ err: error }, 'Response aborted');
      response.destroy();
      return;
    }
    const { status, ...reply } = describeError(error);
    if (!(error instanceof ServiceError))
      logger[status === 500 ? 'error' : 'warn']({ err: error }, 'Request failed');
    else if (error.details.retryAfterSeconds)
      response.set('Retry-After', String(error.details.retryAfterSeconds));
    response.status(status).set('Cache-Control', 'no-store').json(reply);
  };
}
