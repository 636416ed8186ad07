import { GatewayError } from './gateway-error';

/** The most tokens that Firebase accepts for one message. */
export const MAX_PUSH_BATCH_SIZE = 500;

export interface PushBatchResult {
  /** Tokens that are no longer registered. */
  goneTokens: string[];
  /** Tokens whose push should be retried. */
  failedTokens: string[];
}

export class PushBatchError extends GatewayError {
  constructor(
    message: string,
    readonly result: PushBatchResult,
  ) {
    super(message);
  }
}

export interface PushGateway {
  /** Rejects with a `GatewayError` when the push should be retried. `path` is the screen that a tap opens. */
  send(token: string, title: string, body: string, path?: string): Promise<{ isTokenGone: boolean }>;
  /** Takes at most `MAX_PUSH_BATCH_SIZE` tokens. Rejects with a `PushBatchError` when any should be retried. */
  sendBatch(tokens: string[], title: string, body: string, path?: string): Promise<PushBatchResult>;
}
