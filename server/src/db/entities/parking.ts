import type { CarPark } from '@fingerpost/domain/records/parking';
import { EntitySchema } from 'typeorm';
import { allowNull, boolean, float, integer, text, timestamp, versionedColumns } from './columns';

export const carParkEntity = new EntitySchema<CarPark>({
  name: 'car_parks',
  columns: {
    ...versionedColumns,
    name: text,
    lat: float,
    lng: float,
    capacity: integer,
    free_spaces: allowNull(integer),
    reported_at: allowNull(timestamp),
    note: allowNull(text),
    external_id: allowNull(text),
    closed: boolean,
    feed_closed: boolean,
  },
});
