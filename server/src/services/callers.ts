import type { Profile } from '@fingerpost/domain/records/account';
import type { Owner } from '@fingerpost/domain/records/owner';
import type { Caller } from '@fingerpost/domain/schemas/caller';
import type { Transaction } from '../db/executor';
import { upsertProfile } from '../db/queries/profiles';

export function toProfileOwner({ id }: Profile): Owner {
  return { user_id: id, caller_name: null, caller_phone: null };
}

/** A caller with an email address owns the record through a profile, and no name or number is kept. */
export async function resolveCaller(
  transaction: Transaction,
  { email, name, phone }: Caller,
): Promise<Owner> {
  if (email) return toProfileOwner(await upsertProfile(transaction, email));
  return { user_id: null, caller_name: name, caller_phone: phone };
}
