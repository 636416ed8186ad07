import type { Coordinates } from '@fingerpost/domain/records/common';

/** Meters east and north of the plaza. */
export type Position = readonly [east: number, north: number];

export const VILLAGE_CENTRE: Coordinates = { lat: -33.815, lng: 151.17 };

const METERS_PER_DEGREE_LAT = 111_000;
const METERS_PER_DEGREE_LNG = METERS_PER_DEGREE_LAT * Math.cos((VILLAGE_CENTRE.lat * Math.PI) / 180);
const STREET_NUMBER_COUNT = 120;
const FRONTAGE_OFFSET_METERS = 22;

export const STREETS = {
  'Wattle Street': { from: [-900, 10], to: [900, 110], isMain: true },
  'Ferry Road': { from: [-160, 900], to: [20, -560], isMain: true },
  'Banksia Avenue': { from: [-900, 270], to: [900, 370], isMain: false },
  'Ridge Road': { from: [-900, 590], to: [900, 690], isMain: false },
  'Market Lane': { from: [-900, -190], to: [760, -98], isMain: false },
  'Cove Parade': { from: [-900, -480], to: [420, -406], isMain: false },
  'Church Street': { from: [110, 900], to: [270, -414], isMain: false },
  'Grevillea Street': { from: [440, 900], to: [564, -109], isMain: false },
  'School Street': { from: [-450, 900], to: [-285, -445], isMain: false },
  'Quarry Road': { from: [-790, 900], to: [-623, -464], isMain: false },
} satisfies Record<string, { from: Position; to: Position; isMain: boolean }>;

export type StreetName = keyof typeof STREETS;

export function toCoordinates([east, north]: Position): Coordinates {
  return {
    lat: Number((VILLAGE_CENTRE.lat + north / METERS_PER_DEGREE_LAT).toFixed(6)),
    lng: Number((VILLAGE_CENTRE.lng + east / METERS_PER_DEGREE_LNG).toFixed(6)),
  };
}

export function toPosition({ lat, lng }: Coordinates): Position {
  return [
    (lng - VILLAGE_CENTRE.lng) * METERS_PER_DEGREE_LNG,
    (lat - VILLAGE_CENTRE.lat) * METERS_PER_DEGREE_LAT,
  ];
}

/** Odd and even numbers are on opposite sides of the street. */
export function locateAddress(streetNumber: number, streetName: StreetName): Coordinates {
  const { from, to } = STREETS[streetName];
  const [eastSpan, northSpan] = [to[0] - from[0], to[1] - from[1]];
  const along = streetNumber / STREET_NUMBER_COUNT;
  const across = ((streetNumber % 2 ? 1 : -1) * FRONTAGE_OFFSET_METERS) / Math.hypot(eastSpan, northSpan);
  return toCoordinates([
    from[0] + eastSpan * along - northSpan * across,
    from[1] + northSpan * along + eastSpan * across,
  ]);
}
