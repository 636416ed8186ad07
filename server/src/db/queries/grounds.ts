import type { Ground } from '@fingerpost/domain/records/grounds';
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
  grounds: Ground[],
): Promise<void> {
  await manager.query(
    `UPDATE grounds
     SET status = changed.status, note = changed.note, next_inspection_at = changed.next_inspection_at,
         version = grounds.version + 1, updated_at = $2, updated_by = $3
     FROM json_populate_recordset(NULL::grounds, $1) AS changed WHERE grounds.id = changed.id`,
    [JSON.stringify(grounds), now, actor?.id],
  );
}
