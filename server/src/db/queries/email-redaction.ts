import type { EntitySchema } from 'typeorm';
import { ENTITIES } from '../entities';
import type { Transaction } from '../executor';

const REDACTED_EMAIL = '[email removed]';

/** Matches `email` in free text, but not inside a longer address: `ann@x.com` is not in `joann@x.com.au`. */
function buildEmailPattern(email: string): string {
  const escapedEmail = email.replace(/[^a-z\d]/g, '\\$&');
  return String.raw`(?<![a-z0-9][._+-]?)${escapedEmail}(?![a-z0-9]|\.[a-z]{2}\M)`;
}

/** In these SQL fragments $1 is the address, $2 its pattern and $3 its replacement. */
function buildRedactedValue(column: string, isArray: boolean): string {
  if (isArray) return `ARRAY(SELECT regexp_replace(unnest("${column}"), $2, $3, 'gi'))`;
  if (column.endsWith('email')) return `nullif("${column}", $1)`;
  // Two redacted tokens could be equal, and the unique constraint would then block the deletion.
  if (column === 'push_token') return 'CASE WHEN push_token !~* $2 THEN push_token END';
  return `regexp_replace("${column}", $2, $3, 'gi')`;
}

function buildMatchCondition(column: string, isArray: boolean): string {
  const text = isArray ? `array_to_string("${column}", ' ')` : `"${column}"`;
  // The search for `@` is far cheaper than the pattern, and rules out nearly every row.
  return `(strpos(${text}, '@') > 0 AND ${text} ~* $2)`;
}

function buildTableUpdate({ options }: EntitySchema): string | null {
  const columns = Object.entries(options.columns)
    .filter(([, column]) => column?.type === 'text')
    .map(([name, column]) => ({ name, isArray: column?.array ?? false }));
  if (columns.length === 0) return null;

  const assignments = columns.map(({ name, isArray }) => `"${name}" = ${buildRedactedValue(name, isArray)}`);
  const conditions = columns.map(({ name, isArray }) => buildMatchCondition(name, isArray));
  return `redact_${options.name} AS (UPDATE ${options.name} SET ${assignments.join()} WHERE ${conditions.join(' OR ')})`;
}

/** Removes `email` from every text column of every entity. Other tables in the database are left alone. */
export async function redactEmail({ manager }: Transaction, email: string): Promise<void> {
  const updates = ENTITIES.map(buildTableUpdate).filter(Boolean);
  await manager.query(`WITH ${updates.join()} SELECT`, [email, buildEmailPattern(email), REDACTED_EMAIL]);
}
