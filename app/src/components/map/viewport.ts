import type { Coordinates } from '@fingerpost/domain/records/common';
import { addOffset } from '@fingerpost/domain/rules/geography';
import type { Bounds, MapSize } from './mapTypes';

export const MIN_ZOOM = 10;
export const MAX_ZOOM = 19;

const TILE_SIZE = 256;

// In pixels. A marker extends upward from its position, and the controls are on the right.
const MARKER_INSETS = { top: 60, right: 70, bottom: 12, left: 30 };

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

/** Returns whether a marker at the position would be wholly visible. */
export function isInView(
  { lat, lng }: Coordinates,
  [west, south, east, north]: Bounds,
  { width, height }: MapSize,
): boolean {
  const x = (width * (lng - west)) / (east - west);
  const y = (height * (north - lat)) / (north - south);
  const { top, right, bottom, left } = MARKER_INSETS;
  return x > left && x < width - right && y > top && y < height - bottom;
}
