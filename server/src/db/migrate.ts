import { runMigrations as migrateJobQueue } from 'graphile-worker';
import type { Pool } from 'pg';
import type { DataSource } from 'typeorm';
import type { Logger } from '../logger';
import { createQueueLogger } from './queue-logger';

/** Applies pending migrations under an advisory lock, since several servers may start at once. */
export async function migrateDatabase(
  dataSource: DataSource,
  queuePool: Pool,
  logger: Logger,
): Promise<void> {
  await dataSource.transaction(async (lockHolder) => {
    await lockHolder.query(`SELECT pg_advisory_xact_lock(hashtext('fingerpost_migrations'))`);
    await dataSource.runMigrations({ transaction: 'all' });
    await migrateJobQueue({ pgPool: queuePool, logger: createQueueLogger(logger) });
  });
}
