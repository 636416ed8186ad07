import { pingDatabase } from '../db/queries/health';
import type { ServiceContext } from './context';

export async function checkHealth({ database }: ServiceContext): Promise<{ status: 'ok' }> {
  await pingDatabase(database);
  return { status: 'ok' };
}
