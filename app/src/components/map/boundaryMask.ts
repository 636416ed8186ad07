import type { Coordinates } from '@fingerpost/domain/records/common';
import type { Village } from '@fingerpost/domain/records/village';

// Native maps cannot fill a polygon that spans the globe.
const MASK_RADIUS_DEGREES = 5;

/** Returns the polygons that cover the ground outside the village. Each is an outer ring followed by its holes. */
export function buildBoundaryMask({ boundary, centre }: Village): Coordinates[][][] {
  if (!boundary) return [];
  const polygons = boundary.coordinates.map((rings) =>
    rings.map((ring) => ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))),
  );
  const surroundings = [
    { lat: centre.lat - MASK_RADIUS_DEGREES, lng: centre.lng - MASK_RADIUS_DEGREES },
    { lat: centre.lat - MASK_RADIUS_DEGREES, lng: centre.lng + MASK_RADIUS_DEGREES },
    { lat: centre.lat + MASK_RADIUS_DEGREES, lng: centre.lng + MASK_RADIUS_DEGREES },
    { lat: centre.lat + MASK_RADIUS_DEGREES, lng: centre.lng - MASK_RADIUS_DEGREES },
  ];
  const outerRings = polygons.flatMap((rings) => rings.slice(0, 1));
  const enclaves = polygons.flatMap((rings) => rings.slice(1));
  return [[surroundings, ...outerRings], ...enclaves.map((ring) => [ring])];
}
