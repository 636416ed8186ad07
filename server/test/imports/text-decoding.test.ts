import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { decodeText } from '../../src/services/imports/text-decoding';

const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];
const words = fc.constantFrom('Shop', 'Café', 'Crème', 'À la carte', 'Joe’s', 'Müller', '£5', '33°', '\n');

test.each(ENCODINGS)('text saved as %s decodes to itself', (encoding) => {
  fc.assert(
    fc.property(fc.array(words), (cells) => {
      const text = `Name,Address\n${cells.join()}`;
      expect(decodeText(iconv.encode(text, encoding))).toBe(text);
    }),
  );
});

test.each(ENCODINGS)('an accent in the last row of a large %s file is kept', (encoding) => {
  const text = `${'Shop,1 Main Street\n'.repeat(30_000)}Café,2 Main Street`;

  expect(decodeText(iconv.encode(text, encoding)).slice(-18)).toBe('Café,2 Main Street');
});
