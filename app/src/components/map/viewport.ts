import type { Coordinates } from '@fingerpost/domain/records/common';
import { addOffset } from '@fingerpost/domain/rules/geography';
import type { Bounds } from './mapTypes';

export const MIN_ZOOM = 10;
export const MAX_ZOOM = 19;

const TILE_SIZE = 256;

export function getLongitudeDegreesPerPixel(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

export function getCenter([west, south, east, north]: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Returns the smallest bounds that hold `points`, which must not be empty, with a margin on each side. */
export function getBounds(points: readonly Coordinates[], marginMeters: number): Bounds {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng);
  const southWest = addOffset(
    { lat: Math.min(...latitudes), lng: Math.min(...longitudes) },
    { east: -marginMeters, north: -marginMeters },
  );
  const northEast = addOffset(
    { lat: Math.max(...latitudes), lng: Math.max(...longitudes) },
    { east: marginMeters, north: marginMeters },
  );
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

/** Returns false for a point outside `bounds`, or so near an edge that its marker may be cut off. */
export function isInView({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  const [west, south, east, north] = bounds;
  const center = getCenter(bounds);
  return (
    Math.abs(lng - center.lng) < (east - west) * 0.35 && Math.abs(lat - center.lat) < (north - south) * 0.3
  );
}
