import { pictureEntity, type PictureRow } from '../entities/guide';
import type { Executor, Transaction } from '../executor';

export async function insertPictures(
  { manager, now }: Transaction,
  rows: Omit<PictureRow, 'created_at'>[],
): Promise<void> {
  await manager.insert(
    pictureEntity,
    rows.map((row) => ({ ...row, created_at: now })),
  );
}

export function findPicture({ manager }: Executor, id: string, width: number): Promise<PictureRow | null> {
  return manager.findOneBy(pictureEntity, { id, width });
}
