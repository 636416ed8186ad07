import type { Coordinates } from '@fingerpost/domain/records/common';
import { getOffset } from '@fingerpost/domain/rules/geography';
import Supercluster from 'supercluster';
import type { MapPin, Viewport } from './mapTypes';
import { getLongitudeDegreesPerPixel, MAX_ZOOM, MIN_ZOOM } from './viewport';

const CLUSTER_RADIUS_PIXELS = 56;
// Clusters exist for whole zoom levels. This far below one, its markers still do not overlap.
const ZOOM_TOLERANCE = 0.3;

/** The area that a pin covers when it shows its name. */
export const NAMED_PIN_SIZE = { width: 132, height: 70 };

export type PinIndex = Supercluster<{ pin: MapPin }, Record<never, never>>;

export interface PinCluster extends Coordinates {
  clusterId: number;
  pinCount: number;
}

export function buildPinIndex(pins: readonly MapPin[]): PinIndex {
  const index: PinIndex = new Supercluster({
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    radius: CLUSTER_RADIUS_PIXELS,
    extent: 256,
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

/** The result's length depends on the map's size, not on the number of pins. */
export function findVisibleMarkers(index: PinIndex, { bounds, zoom }: Viewport): (MapPin | PinCluster)[] {
  return index.getClusters(bounds, Math.floor(zoom + ZOOM_TOLERANCE)).map(({ properties, geometry }) => {
    if ('pin' in properties) return properties.pin;
    const [lng = 0, lat = 0] = geometry.coordinates;
    return { lat, lng, clusterId: properties.cluster_id, pinCount: properties.point_count };
  });
}

export function listClusterPins(index: PinIndex, { clusterId }: PinCluster): MapPin[] {
  return index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin);
}

export function hasRoomForName(pin: MapPin, markers: readonly Coordinates[], zoom: number): boolean {
  const metersPerPixel = getOffset(pin, { ...pin, lng: pin.lng + getLongitudeDegreesPerPixel(zoom) }).east;
  return markers.every((marker) => {
    const { east, north } = getOffset(pin, marker);
    return (
      marker === pin ||
      Math.abs(east) > NAMED_PIN_SIZE.width * metersPerPixel ||
      Math.abs(north) > NAMED_PIN_SIZE.height * metersPerPixel
    );
  });
}
