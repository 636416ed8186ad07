import { LOCATION_TIMEOUT_MS, type LocationResult } from './locationResult';

export function getCurrentLocation(): Promise<LocationResult> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      (error) => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, timeout: LOCATION_TIMEOUT_MS },
    ),
  );
}
