import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { moveFocusTo } from '@/device/focus';

/** Returns a ref whose view takes the focus when `shouldFocus` becomes true. */
export function useFocusRef(shouldFocus: boolean) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (shouldFocus && ref.current) moveFocusTo(ref.current);
  }, [shouldFocus]);
  return ref;
}
