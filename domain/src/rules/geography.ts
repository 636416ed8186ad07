import { distance } from '@turf/distance';
import type { Coordinates } from '../records/common';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export interface Place extends Coordinates {
  name: string;
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** Returns "350 m" or "1.2 km". */
export function formatDistance(meters: number): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${(meters / 1000).toFixed(1)} km`;
}

export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map((item) => ({ item, meters: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ item }) => item);
}

/** A displacement in meters. The functions that use it treat the ground as flat, which holds across a village. */
export interface Offset {
  east: number;
  north: number;
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function addOffset({ lat, lng }: Coordinates, { east, north }: Offset): Coordinates {
  return {
    lat: lat + north / METERS_PER_LATITUDE_DEGREE,
    lng: lng + east / getMetersPerLongitudeDegree(lat),
  };
}

export function getOffset(from: Coordinates, to: Coordinates): Offset {
  return {
    east: (to.lng - from.lng) * getMetersPerLongitudeDegree(from.lat),
    north: (to.lat - from.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

/** Returns "at Corner Bakery" or "40 m north-east of Corner Bakery". */
export function describePosition(position: Coordinates, landmark: Place): string {
  const meters = getDistanceMeters(landmark, position);
  if (meters < 5) return `at ${landmark.name}`;
  const { east, north } = getOffset(landmark, position);
  const compassPoint = COMPASS_POINTS.at(Math.round(Math.atan2(east, north) / (Math.PI / 4)));
  return `${formatDistance(meters)} ${compassPoint} of ${landmark.name}`;
}
