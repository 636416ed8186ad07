import type { CarPark } from '@fingerpost/domain/records/parking';
import type { ListHooks } from '../lists/list-hooks';

export const carParkHooks: ListHooks<CarPark> = {};
