import type { Village } from '@fingerpost/domain/records/village';
import { latitudeSchema, longitudeSchema } from '@fingerpost/domain/schemas/values';
import * as v from 'valibot';

const ringSchema = v.pipe(
  v.array(v.tuple([longitudeSchema, latitudeSchema])),
  v.minLength(4),
  v.check((ring) => String(ring[0]) === String(ring.at(-1))),
);
const polygonSchema = v.pipe(v.array(ringSchema), v.minLength(1));

const geometrySchema = v.variant('type', [
  v.object({ type: v.literal('Polygon'), coordinates: polygonSchema }),
  v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(polygonSchema) }),
]);
const featureSchema = v.object({ geometry: geometrySchema });
const collectionSchema = v.object({ features: v.pipe(v.array(featureSchema), v.minLength(1)) });

/** Reads a GeoJSON geometry, Feature or FeatureCollection of polygons. Throws on anything else. */
export function parseBoundary(text: string): NonNullable<Village['boundary']> {
  // `trim` also removes a byte-order mark.
  const document = v.parse(
    v.union([geometrySchema, featureSchema, collectionSchema]),
    JSON.parse(text.trim()),
  );
  const members = 'features' in document ? document.features : [document];
  const coordinates = members
    .map((member) => ('geometry' in member ? member.geometry : member))
    .flatMap((geometry) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates));
  return { type: 'MultiPolygon', coordinates };
}
