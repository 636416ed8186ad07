import { In, LessThanOrEqual, MoreThan } from 'typeorm';
import { signInCodeEntity, type SignInCodeRow } from '../entities/account';
import type { Transaction } from '../executor';

export async function insertSignInCode({ manager }: Transaction, row: SignInCodeRow): Promise<void> {
  await manager.insert(signInCodeEntity, row);
}

export function lockUnexpiredSignInCodes(
  { manager, now }: Transaction,
  filter: { email: string } | { link_hash: string },
): Promise<SignInCodeRow[]> {
  return manager.find(signInCodeEntity, {
    where: { ...filter, expires_at: MoreThan(now) },
    order: { id: 'ASC' },
    lock: { mode: 'pessimistic_write' },
  });
}

export async function incrementWrongGuessCounts({ manager }: Transaction, ids: string[]): Promise<void> {
  await manager.increment(signInCodeEntity, { id: In(ids) }, 'wrong_guess_count', 1);
}

export async function deleteSignInCodes(
  { manager }: Transaction,
  filter: { id: string } | { email: string },
): Promise<void> {
  await manager.delete(signInCodeEntity, filter);
}

export async function deleteExpiredSignInCodes({ manager, now }: Transaction): Promise<void> {
  await manager.delete(signInCodeEntity, { expires_at: LessThanOrEqual(now) });
}
