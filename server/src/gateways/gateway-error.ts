/** A failure of an external system. Staff read `message` on the Connections screen, so it names no address or token. */
export class GatewayError extends Error {
  /** True when a retry of the same call cannot succeed. */
  readonly isPermanent: boolean;

  constructor(
    message: string,
    { cause, isPermanent = false }: { cause?: unknown; isPermanent?: boolean } = {},
  ) {
    super(message, { cause });
    this.isPermanent = isPermanent;
  }
}
