import { parkingRoutes } from '@fingerpost/domain/routes/parking';
import type { ServiceContext } from '../services/context';
import { listParkingPatterns } from '../services/parking/history';
import { listParkingSources, receiveSensorReadings } from '../services/parking/readings';
import { bindRoute, type RouteBinding } from './http/binding';

export function bindParkingRoutes(context: ServiceContext): RouteBinding[] {
  return [
    bindRoute(parkingRoutes.postReadings, ({ body }) => receiveSensorReadings(context, body)),
    bindRoute(parkingRoutes.listPatterns, () => listParkingPatterns(context)),
    bindRoute(parkingRoutes.listSources, () => listParkingSources(context)),
  ];
}
