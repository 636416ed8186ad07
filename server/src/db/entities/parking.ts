import type { CalendarDate, Timestamp } from '@fingerpost/domain/records/common';
import type { CarPark, ParkingSource } from '@fingerpost/domain/records/parking';
import { EntitySchema } from 'typeorm';
import { allowNull, boolean, date, float, integer, text, timestamp, uuid, versionedColumns } from './columns';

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

export const parkingSourceEntity = new EntitySchema<ParkingSource>({
  name: 'parking_sources',
  columns: {
    external_id: { ...text, primary: true },
    name: allowNull(text),
    free_spaces: allowNull(integer),
    reported_at: allowNull(timestamp),
    closed: boolean,
    last_seen_at: timestamp,
  },
});

/** The totals of one car park's readings in one hour of the village's day. */
interface ParkingHour {
  car_park_id: string;
  date: CalendarDate;
  hour: number;
  free_spaces_sum: number;
  reading_count: number;
  last_reported_at: Timestamp;
}

export const parkingHourEntity = new EntitySchema<ParkingHour>({
  name: 'parking_hours',
  columns: {
    car_park_id: { ...uuid, primary: true },
    date: { ...date, primary: true },
    hour: { ...integer, primary: true },
    free_spaces_sum: float,
    reading_count: integer,
    last_reported_at: timestamp,
  },
});
