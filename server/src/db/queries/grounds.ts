import type { Ground, GroundCondition } from '@fingerpost/domain/records/grounds';
import { In } from 'typeorm';
import { groundEntity } from '../entities/grounds';
import type { Executor, Transaction } from '../executor';

export function findGrounds({ manager }: Executor, ids: string[], { lock = false } = {}): Promise<Ground[]> {
  return manager.find(groundEntity, {
    where: { id: In(ids) },
    order: { name: 'ASC', id: 'ASC' },
    lock: lock ? { mode: 'for_no_key_update' } : undefined,
  });
}

export async function updateGroundConditions(
  { manager, actor, now }: Transaction,
  ids: string[],
  condition: GroundCondition,
): Promise<void> {
  await manager.update(
    groundEntity,
    { id: In(ids) },
    { ...condition, version: () => 'version + 1', updated_at: now, updated_by: actor?.id },
  );
}
