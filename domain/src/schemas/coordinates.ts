import * as v from 'valibot';
import { latitudeSchema, longitudeSchema } from './values';

const COORDINATE_PAIR = /^\(?\s*(-?\d+\.\d+)\s*[,;\s]\s*(-?\d+\.\d+)\s*\)?$/;

/** Parses a position as map websites copy it: "-33.815, 151.17". */
export const coordinatesTextSchema = v.pipe(
  v.string(),
  v.transform((text) => COORDINATE_PAIR.exec(text.trim().replace(/−/g, '-'))),
  v.check((match) => match !== null, 'Enter the latitude and then the longitude, like -33.815, 151.17.'),
  v.transform((match) => ({ lat: Number(match?.[1]), lng: Number(match?.[2]) })),
  v.object({ lat: latitudeSchema, lng: longitudeSchema }),
);
