import * as v from 'valibot';
import { formatNumber } from '../text';

// PostgreSQL cannot store NUL or an unpaired surrogate. With the `u` flag a valid pair does not match.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export const REQUIRED_MESSAGE = 'Fill this in.';

/** Trimmed text that may be empty. Line breaks become `\n`, since multipart bodies send `\r\n`. */
export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string('Enter this as text.'),
    v.transform((text) => text.replace(/\r\n?/g, '\n').trim()),
    v.maxLength(maxLength, `Use at most ${formatNumber(maxLength)} characters.`),
    v.check((text) => !UNSTORABLE_CHARACTER.test(text), 'This has a character that cannot be saved.'),
  );
}

export function createRequiredTextSchema(maxLength: number, message = REQUIRED_MESSAGE) {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(message));
}

/** Accepts null and blank text as null, and validates any other value with `schema`. */
export function allowBlank<Input, Output>(schema: v.GenericSchema<Input, Output>) {
  return v.pipe(
    v.custom<Input | null>(() => true),
    v.transform((value) => (typeof value === 'string' && value.trim() === '' ? null : value)),
    v.nullable(schema),
  );
}

export const emailSchema = v.pipe(
  createRequiredTextSchema(254, 'Enter an email address.'),
  v.toLowerCase(),
  v.rfcEmail('Enter an email address like name@example.com.'),
  v.regex(/@.+\./, 'Enter an email address like name@example.com.'),
);

export const phoneSchema = v.pipe(
  createRequiredTextSchema(40, 'Enter a phone number.'),
  v.regex(/(\d\D*){3}/, 'Enter a phone number, with its digits.'),
);

// A colon followed by a port number, as in `shop.example:8080`, does not end a scheme.
const URL_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d{2,5}(\/|$))|^[a-z]+:/i;
const HTTP_URL = /^https?:\/\/[^\s/\\?#@:.<>"]+(\.[^\s/\\?#@:.<>"]+)+(:\d{1,5})?([/?#]\S*)?$/i;

export const websiteSchema = v.pipe(
  createRequiredTextSchema(500),
  v.transform((text) => (URL_SCHEME.test(text) ? text : `https://${text}`)),
  v.regex(HTTP_URL, 'Enter a web address like example.com or https://example.com.'),
);
