import type { Ground } from '@fingerpost/domain/records/grounds';
import type { ListHooks } from '../lists/list-hooks';

export const groundHooks: ListHooks<Ground> = {};
