import { queryOptions } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { SCREEN_TABLE, type ScreenName, type ScreenProps } from './screenTable';

/** A module that exports the component of screen `X` as `XScreen`. */
export type ScreenBundle = { [Name in ScreenName as `${Name}Screen`]?: ComponentType<ScreenProps<Name>> };

// Metro loads any module that two lazy chunks share up front, so there are only two.
const BUNDLE_LOADERS = {
  resident: () => import('@/screens/residentBundle'),
  staff: () => import('@/screens/staffBundle'),
};

/** A query rather than `React.lazy`, which cannot retry a failed download. */
export function buildBundleQuery(screenName: ScreenName) {
  const bundleName = SCREEN_TABLE[screenName].access === 'staff' ? 'staff' : 'resident';
  return queryOptions<ScreenBundle>({
    queryKey: ['screenBundle', screenName === 'Home' ? 'home' : bundleName],
    queryFn: BUNDLE_LOADERS[bundleName],
    initialData: screenName === 'Home' ? { HomeScreen } : undefined,
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
}
