import type { Coordinates } from '@fingerpost/domain/records/common';

export const LOCATION_TIMEOUT_MS = 15_000;

/** `blocked` means that the system will not prompt again, so only its settings can grant the permission. */
export type LocationFailure = 'denied' | 'blocked' | 'unavailable';

export type LocationResult = { status: 'found'; coordinates: Coordinates } | { status: LocationFailure };
