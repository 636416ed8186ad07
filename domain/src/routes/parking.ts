import * as v from 'valibot';
import type { ParkingPattern, ParkingSource, ReadingsReceipt } from '../records/parking';
import { defineRoutes, describeJsonReply } from './route';

export const parkingRoutes = defineRoutes({
  postReadings: {
    method: 'POST',
    path: '/parking-readings',
    access: 'sensor',
    // Each element is validated separately, so that a bad one does not reject the others.
    body: v.array(v.unknown(), 'Send the readings as a JSON array.'),
    reply: describeJsonReply<ReadingsReceipt>(),
  },
  listPatterns: {
    method: 'GET',
    path: '/parking-patterns',
    access: 'public',
    reply: describeJsonReply<ParkingPattern[]>(),
  },
  listSources: {
    method: 'GET',
    path: '/staff/parking-sources',
    access: 'staff',
    reply: describeJsonReply<ParkingSource[]>(),
  },
});
