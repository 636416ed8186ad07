import type { Profile } from '@fingerpost/domain/records/account';
import type { Pool } from 'pg';
import type { EntityManager } from 'typeorm';
import type { Clock } from '../clock';
import { createStaffOnlyError, createUnauthenticatedError } from '../errors';
import type { Logger } from '../logger';
import { connectDataSource } from './data-source';
import { isDeadlockError, translateConstraintError } from './driver-errors';
import type { Executor, Transaction } from './executor';
import { migrateDatabase } from './migrate';
import { lockProfile } from './queries/profiles';
import { createQueuePool } from './queue-pool';

const MAX_TRANSACTION_ATTEMPTS = 3;

type TransactionBody<Result> = (transaction: Transaction) => Promise<Result>;

export interface Database extends Executor {
  /** The job runner's connections. */
  queuePool: Pool;
  /**
   * Runs every write. It locks `actor`'s profile first, which serializes one person's writes and so
   * enforces per-person limits. `body` is retried after a deadlock, so it must only use `transaction`.
   */
  runTransaction<Result>(actor: Profile | null, body: TransactionBody<Result>): Promise<Result>;
  /** Returns the number of transactions that this process has committed. */
  getCommitCount(): number;
  close(): Promise<void>;
}

export async function openDatabase(url: string, clock: Clock, logger: Logger): Promise<Database> {
  const dataSource = await connectDataSource(url, logger);
  const queuePool = createQueuePool(url, logger);
  await migrateDatabase(dataSource, queuePool, logger);
  let commitCount = 0;

  async function beginTransaction(manager: EntityManager, actor: Profile | null): Promise<Transaction> {
    const lockedActor = actor && (await lockProfile({ manager }, actor.id));
    if (actor && !lockedActor) throw createUnauthenticatedError();
    // The role can be revoked after the request was authorized, such as during an upload.
    if (actor?.role === 'staff' && lockedActor?.role !== 'staff') throw createStaffOnlyError();
    return { manager, actor: lockedActor, now: clock.getTime().toISOString() };
  }

  return {
    manager: dataSource.manager,
    queuePool,
    async runTransaction(actor, body) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          const result = await dataSource.transaction(async (manager) =>
            body(await beginTransaction(manager, actor)),
          );
          commitCount += 1;
          return result;
        } catch (error) {
          if (!isDeadlockError(error) || attempt === MAX_TRANSACTION_ATTEMPTS)
            throw translateConstraintError(error);
        }
      }
    },
    getCommitCount: () => commitCount,
    async close() {
      await Promise.all([dataSource.destroy(), queuePool.end()]);
    },
  };
}
