import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { computeHash } from './secrets';

// The default quality, 11, takes seconds on a list of 5,000 rows.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** A JSON reply that is serialized and compressed once and sent many times. */
export class EncodedJson<Value> {
  constructor(
    readonly value: Value,
    readonly etag: string,
    readonly bodies: Record<'br' | 'gzip' | 'identity', Buffer>,
  ) {}
}

export async function encodeJson<Value>(value: Value): Promise<EncodedJson<Value>> {
  const identity = Buffer.from(JSON.stringify(value));
  const [brotliBody, gzipBody] = await Promise.all([
    promisify(brotliCompress)(identity, BROTLI_OPTIONS),
    promisify(gzip)(identity),
  ]);
  return new EncodedJson(value, `W/"${computeHash(identity)}"`, { br: brotliBody, gzip: gzipBody, identity });
}
