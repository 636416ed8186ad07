import type { Profile } from '@fingerpost/domain/records/account';
import { assertSameRequest } from '@fingerpost/server/services/idempotency';
import { computeHash } from '@fingerpost/server/services/secrets';
import type { Store } from './store';

/** Returns the record that an earlier attempt of this request created, if any. */
export function findRetriedRecord<Item extends { user_id: string | null }>(
  { requestHashes }: Store,
  records: Map<string, Item>,
  actor: Profile,
  body: { id?: string | null },
): Item | undefined {
  if (!body.id) return undefined;
  const requestHash = computeHash(JSON.stringify(body));
  const record = records.get(body.id);
  if (record) {
    assertSameRequest(
      { ...record, request_hash: requestHashes.get(body.id) ?? null },
      { user_id: actor.id, request_hash: requestHash },
    );
  }
  requestHashes.set(body.id, requestHash);
  return record;
}
