import type { CarPark } from '../records/parking';
import { externalIdSchema, freeSpacesSchema, MAX_CAPACITY } from '../schemas/parking';
import { createTextSchema } from '../schemas/text';
import { createIntegerSchema, latitudeSchema, longitudeSchema, timestampSchema } from '../schemas/values';
import { createBooleanField, createNullableField, type ListDescription, nameField } from './field';

export const carParkList: ListDescription<CarPark> = {
  title: 'Car parks',
  singular: 'car park',
  fields: {
    name: nameField,
    capacity: { label: 'Capacity', kind: 'integer', schema: createIntegerSchema(1, MAX_CAPACITY) },
    lat: { label: 'Latitude', kind: 'latitude', schema: latitudeSchema },
    lng: { label: 'Longitude', kind: 'longitude', schema: longitudeSchema },
    note: {
      ...createNullableField('Note', 'text', createTextSchema(200)),
      hint: 'Entrance, time limit or fee.',
    },
    external_id: {
      ...createNullableField('Feed ID', 'text', externalIdSchema),
      hint: 'What the counter or parking feed calls this car park.',
    },
    closed: createBooleanField('Closed', false, 'Stays closed until staff reopen it.'),
    free_spaces: { ...createNullableField('Free spaces', 'integer', freeSpacesSchema), isReading: true },
    reported_at: { ...createNullableField('Counted at', 'timestamp', timestampSchema), isReading: true },
  },
  getTitle: (carPark) => carPark.name,
};
