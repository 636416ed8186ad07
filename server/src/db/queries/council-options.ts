import type { CouncilOptions } from '@fingerpost/domain/records/village';
import { councilOptionsEntity } from '../entities/council';
import type { Executor, Transaction } from '../executor';

export async function findCouncilOptions(
  { manager }: Executor,
  { lock = false } = {},
): Promise<CouncilOptions> {
  const [{ singleton, ...options }] = await manager.query<[CouncilOptions & { singleton: true }]>(
    `SELECT * FROM council_options ${lock ? 'FOR UPDATE' : ''}`,
  );
  return options;
}

export async function updateCouncilOptions({ manager }: Transaction, options: CouncilOptions): Promise<void> {
  await manager.update(councilOptionsEntity, { singleton: true }, options);
}
