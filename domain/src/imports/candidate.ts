import { getListFields } from '../lists/descriptions';
import type { ImportListName, ImportRecord } from '../records/imports';
import { validateInput } from '../schemas/validate';

const MAX_QUOTED_LENGTH = 40;

// U+FFFD, ESC, and the usual results of decoding another code page, or UTF-8, as Windows-1252.
const MISDECODED_TEXT = /[\ufffd\x1b]|[a-z][Žˆ‚]|Ã[©¨«]|â€|[¡-ÿ]{4}|(ƒ.){2}/;

/** One spreadsheet row or calendar occurrence, before it is compared with the stored records. */
export interface ImportCandidate {
  rowNumber: number;
  /** A field that the file lacks or leaves blank is absent. */
  values: ImportRecord;
  problems: string[];
  notes: string[];
  /** Identifies a calendar occurrence across imports. */
  sourceKey?: string;
  /** Set when the file withdraws the event, which hides a stored one and creates none. */
  withdrawalReason?: string;
}

/** A value that cannot be read. It skips one row, and its `message` is shown to staff. */
export class RowError extends Error {}

export function getRowErrorMessage(error: unknown): string {
  if (error instanceof RowError) return error.message;
  throw error;
}

export function quoteText(text: string): string {
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

/** Composes the accents that macOS stores separately, and replaces the no-break spaces of pasted text. */
export function cleanText(text: string): string {
  if (MISDECODED_TEXT.test(text))
    throw new RowError(`${quoteText(text)} has garbled letters. Correct them and save the file as UTF-8.`);
  return text.normalize().replace(/[\u00a0\u202f]/g, ' ');
}

/** Returns a copy with each field's schema applied. An invalid value is removed and becomes a problem. */
export function validateCandidate(listName: ImportListName, candidate: ImportCandidate): ImportCandidate {
  const values: Record<string, unknown> = { ...candidate.values };
  const problems = [...candidate.problems];
  for (const [key, { label, schema }] of getListFields(listName)) {
    if (values[key] === undefined) continue;
    const result = validateInput(schema, values[key]);
    if (!result.isValid)
      problems.push(
        `${label}: ${quoteText(String(values[key]))} cannot be used. ${Object.values(result.errors)[0]}`,
      );
    values[key] = result.isValid ? result.value : undefined;
  }
  return { ...candidate, values, problems, notes: [...candidate.notes] };
}
