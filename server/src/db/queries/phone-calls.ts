import type { PhoneCall } from '@fingerpost/domain/records/phone-calls';
import { phoneCallEntity } from '../entities/desk';
import type { Transaction } from '../executor';

export async function insertPhoneCalls(
  { manager, now }: Transaction,
  calls: Partial<PhoneCall>[],
): Promise<void> {
  await manager.insert(
    phoneCallEntity,
    calls.map((call) => ({ ...call, created_at: now })),
  );
}
