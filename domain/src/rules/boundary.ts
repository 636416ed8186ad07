import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Coordinates } from '../records/common';
import type { Village } from '../records/village';

/** Without a boundary every point is inside. */
export function isInsideBoundary({ lat, lng }: Coordinates, boundary: Village['boundary']): boolean {
  return boundary === null || booleanPointInPolygon([lng, lat], boundary);
}
