import type { Workload } from '@fingerpost/domain/records/overview';
import { countWorkload } from '../../db/queries/overview';
import type { ServiceContext } from '../context';

export function getWorkload({ database, clock }: ServiceContext): Promise<Workload> {
  return countWorkload(database, clock.getTime());
}
