export interface PushGateway {
  /** Rejects with a `GatewayError` when the push should be retried. `path` is the screen that a tap opens. */
  send(token: string, title: string, body: string, path?: string): Promise<{ isTokenGone: boolean }>;
}
