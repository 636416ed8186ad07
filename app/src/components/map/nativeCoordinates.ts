import type { Coordinates } from '@fingerpost/domain/records/common';
import type { LatLng, Region } from 'react-native-maps';
import type { Bounds, MapSize, Viewport } from './mapTypes';
import { getCenter, getLongitudeDegreesPerPixel } from './viewport';

// Leaves room at the edges for the markers and the controls.
const REGION_PADDING_FACTOR = 1.5;

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function buildRegionForBounds(bounds: Bounds): Region {
  const [west, south, east, north] = bounds;
  return {
    ...toLatLng(getCenter(bounds)),
    latitudeDelta: (north - south) * REGION_PADDING_FACTOR,
    longitudeDelta: (east - west) * REGION_PADDING_FACTOR,
  };
}

/** Apple Maps has no zoom levels, so a zoom level is expressed as a region. */
export function buildRegionForZoom(center: Coordinates, zoom: number, size: MapSize): Region {
  const degreesPerPixel = getLongitudeDegreesPerPixel(zoom);
  return {
    ...toLatLng(center),
    latitudeDelta: degreesPerPixel * size.height * Math.cos((center.lat * Math.PI) / 180),
    longitudeDelta: degreesPerPixel * size.width,
  };
}

export function toViewport(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  size: MapSize,
): Viewport {
  return {
    bounds: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    zoom: Math.log2((getLongitudeDegreesPerPixel(0) * size.width) / longitudeDelta),
  };
}
