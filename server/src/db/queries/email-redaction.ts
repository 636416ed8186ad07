import type { Transaction } from '../executor';

const REDACTED_EMAIL = '[email removed]';

/** Matches `email` in free text, but not inside a longer address: `ann@x.com` is not in `joann@x.com.au`. */
function buildEmailPattern(email: string): string {
  const escapedEmail = email.replace(/[^a-z\d]/g, '\\$&');
  return String.raw`(?<![a-z0-9][._+-]?)${escapedEmail}(?![a-z0-9]|\.[a-z]{2}\M)`;
}

/** Removes `email` from every text column. Columns come from the catalog, so that a new one cannot be missed. */
export async function redactEmail({ manager }: Transaction, email: string): Promise<void> {
  const tables = await manager.query<{ name: string; columns: string[] }[]>(
    `SELECT quote_ident(table_name) AS name, array_agg(quote_ident(column_name)) AS columns
     FROM information_schema.columns
     WHERE table_schema = current_schema() AND data_type = 'text' AND is_generated = 'NEVER' AND is_updatable = 'YES'
     GROUP BY table_name`,
  );
  const updates = tables.map(({ name, columns }, index) => {
    const redactedValues = columns.map((column) =>
      column.endsWith('email') ? `nullif(${column}, $1)` : `regexp_replace(${column}, $2, $3, 'gi')`,
    );
    // The search for `@` is far cheaper than the pattern, and rules out nearly every row.
    const conditions = columns.map((column) => `(strpos(${column}, '@') > 0 AND ${column} ~* $2)`);
    return `update_${index} AS (
      UPDATE ${name} SET (${columns.join()}) = ROW(${redactedValues.join()}) WHERE ${conditions.join(' OR ')})`;
  });
  await manager.query(`WITH ${updates.join()} SELECT`, [email, buildEmailPattern(email), REDACTED_EMAIL]);
}
