import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { LOCATION_TIMEOUT_MS, type LocationResult } from './locationResult';

// `getCurrentPositionAsync` has no timeout option and can wait indefinitely indoors.
function readPosition(): Promise<LocationResult> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => resolve({ status: 'unavailable' }), LOCATION_TIMEOUT_MS);
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(({ coords }) =>
        resolve({ status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      )
      .catch(reject)
      .finally(() => clearTimeout(timeout));
  });
}

/** Requests the permission if necessary, then reads the position once. It never rejects. */
export async function getCurrentLocation(): Promise<LocationResult> {
  try {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: permission.canAskAgain ? 'denied' : 'blocked' };
    return await readPosition();
  } catch {
    return { status: 'unavailable' };
  }
}
