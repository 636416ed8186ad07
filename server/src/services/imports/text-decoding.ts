import { LIMITS } from '@fingerpost/domain/limits';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { createUnsupportedFormatError } from './file-errors';

const DETECTION_OPTIONS = {
  // The encodings that an English-language Excel writes.
  includeEncodings: ['utf-8', 'utf-16', 'cp1252'],
  // A file's only accent may be in its last row.
  maxBytes: LIMITS.importBytes,
  compatNames: false,
};

export function decodeText(data: Buffer): string {
  const { encoding } = chardet.detect(data, DETECTION_OPTIONS);
  if (!encoding) throw createUnsupportedFormatError();
  return iconv.decode(data, encoding).replace(/\r\n?/g, '\n');
}
