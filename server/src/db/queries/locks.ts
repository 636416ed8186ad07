import type { Transaction } from '../executor';

/** Serializes the transactions that name the same `key`, where no single row can be locked. */
export async function acquireTransactionLock({ manager }: Transaction, key: string): Promise<void> {
  await manager.query('SELECT pg_advisory_xact_lock(hashtext($1))', [key]);
}
