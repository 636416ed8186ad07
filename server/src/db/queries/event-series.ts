import type { Timestamp } from '@fingerpost/domain/records/common';
import { eventEntity } from '../entities/guide';
import type { Executor } from '../executor';

export async function findEventStarts({ manager }: Executor, title: string): Promise<Set<Timestamp>> {
  const events = await manager.find(eventEntity, { select: { starts_at: true }, where: { title } });
  return new Set(events.map((event) => event.starts_at));
}
