import type { Coordinates } from '@fingerpost/domain/records/common';
import { useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';
import { getCurrentLocation } from '@/device/location';
import type { LocationFailure, LocationResult } from '@/device/locationResult';
import type { Toast } from '@/lib/toasts';

export type LocationProblem = Pick<Toast, 'message' | 'action'>;

const PROBLEMS: Record<LocationFailure, LocationProblem> = {
  denied: { message: 'We do not have permission to use your location.' },
  blocked: {
    message: 'Location is turned off for this app.',
    action: { label: 'Open settings', onPress: () => void Linking.openSettings() },
  },
  unavailable: { message: 'We could not find your location. Check that it is turned on.' },
};

interface LocationCallbacks {
  onFound(coordinates: Coordinates): void;
  onProblem(problem: LocationProblem): void;
}

export function useCurrentLocation({ onFound, onProblem }: LocationCallbacks) {
  const [isLocating, setIsLocating] = useState(false);

  const handleResult = useEffectEvent((result: LocationResult) => {
    setIsLocating(false);
    if (result.status === 'found') onFound(result.coordinates);
    else onProblem(PROBLEMS[result.status]);
  });

  useEffect(() => {
    if (!isLocating) return;
    let isCanceled = false;
    void getCurrentLocation().then((result) => {
      if (!isCanceled) handleResult(result);
    });
    return () => {
      isCanceled = true;
    };
  }, [isLocating]);

  return {
    isLocating,
    requestLocation: () => setIsLocating(true),
    /** Discards the pending result, so that a slow fix cannot override a later choice. */
    cancelRequest: () => setIsLocating(false),
  };
}
