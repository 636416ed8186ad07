import { buffer } from 'node:stream/consumers';
import { LIMITS, MEGABYTE } from '@fingerpost/domain/limits';
import { GatewayError } from './gateway-error';

interface GatewayRequest extends RequestInit {
  /** The subject of error messages, such as "The catalogue". */
  systemName: string;
  timeoutMs?: number;
}

async function* limitReplySize(chunks: AsyncIterable<Uint8Array>, systemName: string) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > LIMITS.gatewayReplyBytes) {
      throw new GatewayError(`${systemName} sent more than ${LIMITS.gatewayReplyBytes / MEGABYTE} MB.`);
    }
    yield chunk;
  }
}

/** Returns the body of a 2xx reply. Any other outcome, including a slow or oversized reply, is a `GatewayError`. */
export async function fetchReplyBody(
  url: string | URL,
  { systemName, timeoutMs = LIMITS.gatewayTimeoutMs, ...init }: GatewayRequest,
): Promise<Buffer> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { ...init, signal });
    if (!response.ok) {
      await response.body?.cancel();
      throw new GatewayError(`${systemName} refused the request (HTTP ${response.status}).`);
    }
    return response.body ? await buffer(limitReplySize(response.body, systemName)) : Buffer.alloc(0);
  } catch (cause) {
    if (cause instanceof GatewayError) throw cause;
    throw new GatewayError(
      `${systemName} ${signal.aborted ? 'did not answer in time' : 'could not be reached'}.`,
      { cause },
    );
  }
}
