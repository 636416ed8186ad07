import { LIMITS } from '@fingerpost/domain/limits';
import type { Credentials, Profile } from '@fingerpost/domain/records/account';
import { DAY_MS, HOUR_MS } from '@fingerpost/domain/time/calendar';
import type { Transaction } from '../../db/executor';
import { upsertProfile } from '../../db/queries/profiles';
import { deleteSession, findSessionProfile, insertSession, touchSession } from '../../db/queries/sessions';
import type { ServiceContext } from '../context';
import { computeHash, generateToken } from '../secrets';

// Updating `last_used_at` on every request would turn each read into a write.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export async function startSession(transaction: Transaction, email: string): Promise<Credentials> {
  const profile = await upsertProfile(transaction, email);
  const token = generateToken();
  await insertSession(transaction, computeHash(token), profile.id);
  return { token, profile };
}

/** Returns the current profile of an unexpired session, or null. */
export async function authenticateSession(
  { database, clock }: ServiceContext,
  token: string,
): Promise<Profile | null> {
  const tokenHash = computeHash(token);
  const row = await findSessionProfile(database, tokenHash);
  if (!row) return null;
  const { last_used_at, ...profile } = row;
  const idleMs = clock.getTime().getTime() - Date.parse(last_used_at);
  if (idleMs > LIMITS.sessionIdleDays[profile.role] * DAY_MS) return null;
  if (idleMs > LAST_USED_RESOLUTION_MS) {
    await database.runTransaction(null, (transaction) => touchSession(transaction, tokenHash));
  }
  return profile;
}

export function endSession({ database }: ServiceContext, actor: Profile, token: string): Promise<void> {
  return database.runTransaction(actor, (transaction) => deleteSession(transaction, computeHash(token)));
}
