import type { Transaction } from '../executor';

const LOCK_FUNCTIONS = { shared: 'pg_advisory_xact_lock_shared', exclusive: 'pg_advisory_xact_lock' };

/**
 * Every booking write takes this first. Writes for one locked profile share it, and so run in parallel.
 * Writes to other people's bookings take it exclusively, since locking their profiles could deadlock.
 */
export async function lockBookings(
  { manager }: Transaction,
  mode: keyof typeof LOCK_FUNCTIONS,
): Promise<void> {
  await manager.query(`SELECT ${LOCK_FUNCTIONS[mode]}(hashtext('bookings'))`);
}
