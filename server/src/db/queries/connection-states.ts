import type { ConnectionName, ConnectionState } from '@fingerpost/domain/records/connections';
import { connectionStateEntity } from '../entities/council';
import type { Executor, Transaction } from '../executor';

export function findConnectionStates({ manager }: Executor): Promise<ConnectionState[]> {
  return manager.find(connectionStateEntity);
}

export async function updateConnectionState(
  { manager }: Transaction,
  name: ConnectionName,
  values: Partial<ConnectionState>,
): Promise<void> {
  await manager.update(connectionStateEntity, { name }, values);
}
