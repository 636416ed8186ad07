import type { ErrorReply, FieldErrors } from '@fingerpost/domain/records/common';

/** The server refused the request. `message` is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: FieldErrors;

  constructor(
    readonly status: number,
    reply: ErrorReply,
  ) {
    super(reply.message);
    this.code = reply.code;
    this.fields = reply.fields ?? {};
  }
}

/** No reply arrived, so a write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(readonly isTimeout: boolean) {
    super('We could not reach the council. Check your connection and try again.');
  }
}
