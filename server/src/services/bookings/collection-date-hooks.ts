import type { CollectionDate } from '@fingerpost/domain/records/bookings';
import type { ListHooks } from '../lists/list-hooks';

export const collectionDateHooks: ListHooks<CollectionDate> = {};
