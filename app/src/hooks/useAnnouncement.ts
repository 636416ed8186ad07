import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks `message` when it changes on iOS, which ignores the `aria-live` that the other platforms use. */
export function useAnnouncement(message: string | undefined): void {
  // Undefined outside a screen, as in a toast.
  const navigation = use(NavigationContext);
  const isOnHiddenScreen = useEffectEvent(() => navigation?.isFocused() === false);
  useEffect(() => {
    if (message && Platform.OS === 'ios' && !isOnHiddenScreen())
      AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
