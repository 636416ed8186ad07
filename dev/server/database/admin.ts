import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { config as loadDotenv } from 'dotenv';
import { Client, escapeIdentifier } from 'pg';

/** Takes only the server and login from `DATABASE_URL`, so that a real database is never touched. */
export function buildDatabaseUrl(databaseName: string): string {
  const fileVariables = loadDotenv({ quiet: true, processEnv: {} }).parsed;
  const url = new URL(process.env.DATABASE_URL || fileVariables?.DATABASE_URL || 'postgres://127.0.0.1:5432');
  // With `USER` unset, pg would send no user name.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function runAdminQuery(sql: string, parameters?: unknown[]) {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect().catch((error: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL (${error.message}). Start it, or set DATABASE_URL to ` +
        'postgres://USER:PASSWORD@HOST:5432 with a login that may create databases.',
    );
  });
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(databaseName: string): Promise<string> {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0)
    await runAdminQuery(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  return buildDatabaseUrl(databaseName);
}

export async function createTemporaryDatabase() {
  const name = `fingerpost_test_${randomUUID().slice(0, 8)}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => runAdminQuery(`DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`),
  };
}
