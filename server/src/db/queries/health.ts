import type { Executor } from '../executor';

export async function pingDatabase({ manager }: Executor): Promise<void> {
  await manager.query('SELECT 1');
}
