import { isUtf8 } from 'node:buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 1024;

/**
 * Decodes the encodings that an English-language Excel writes. Left to choose among all encodings,
 * chardet reads "Crème" as Czech, and UTF-8 with few accents as Latin-1.
 */
export function decodeText(data: Buffer): string {
  const utf16Match = analyse(data.subarray(0, SAMPLE_BYTES)).find(({ name }) => name.startsWith('UTF-16'));
  const encoding = utf16Match?.name ?? (isUtf8(data) ? 'UTF-8' : 'windows-1252');
  return iconv.decode(data, encoding).replace(/\r\n?/g, '\n');
}
