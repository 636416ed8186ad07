import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';

export interface Faults {
  delayMs: number;
  /** Drops every API connection without a reply. */
  isFailing: boolean;
  /** One of `REFUSAL_MESSAGES`' statuses, or 0 for none. */
  refusalStatus: number;
  catalogueDelayMs: number;
}

export const NO_FAULTS: Faults = { delayMs: 0, isFailing: false, refusalStatus: 0, catalogueDelayMs: 0 };

export const REFUSAL_MESSAGES: Record<number, string> = {
  401: 'Please sign in to continue.',
  403: 'You are not allowed to do that.',
  409: 'That clashes with a change that someone else made.',
  503: 'The service is briefly unavailable. Please try again.',
};

/** Applies the dev console's switches in front of either server. */
export function createFaultInjector(faults: Faults): RequestHandler {
  return async (request, response, next) => {
    if (faults.delayMs > 0) await sleep(faults.delayMs);
    const { refusalStatus } = faults;
    // As on the real server, only a signed-in call is refused with a 4xx, and only a write with 409.
    const canRefuse =
      refusalStatus === 503 ||
      (request.headers.authorization && (refusalStatus !== 409 || request.method !== 'GET'));

    if (faults.isFailing) request.socket.destroy();
    else if (refusalStatus && canRefuse)
      response.status(refusalStatus).json({ code: 'refused', message: REFUSAL_MESSAGES[refusalStatus] });
    else next();
  };
}
