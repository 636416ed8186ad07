import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { useProfile } from '@/hooks/useProfile';
import { buildChunkQuery } from '@/lib/chunkQuery';
import type * as guideBundle from '@/screens/guideBundle';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type * as signedInBundle from '@/screens/signedInBundle';
import type { ScreenName, ScreenProps } from './screenTable';

/** The component of screen `X` is exported as `XScreen`. */
type ScreenComponents = { [Name in ScreenName as `${Name}Screen`]: ComponentType<ScreenProps<Name>> };

/** The constraint fails to compile if the bundles together lack a screen. */
type PartOf<AllBundles extends ScreenComponents> = Partial<AllBundles>;
type ScreenBundle = PartOf<typeof HOME_BUNDLE & typeof guideBundle & typeof signedInBundle>;

const HOME_BUNDLE = { HomeScreen };
export const GUIDE_BUNDLE_QUERY = buildChunkQuery('guide', () => import('@/screens/guideBundle'));
// Metro loads whatever two lazy chunks share up front. Residents' and staff screens share the form
// library and controls, so they are one chunk, which keeps all of that out of a visitor's first load.
const SIGNED_IN_BUNDLE_QUERY = buildChunkQuery('signedIn', () => import('@/screens/signedInBundle'));

export function useScreenComponent(screenName: ScreenName) {
  const exportName = `${screenName}Screen` as const;
  const guide = useQuery({ ...GUIDE_BUNDLE_QUERY, enabled: screenName !== 'Home' });
  const isInSignedInBundle = screenName !== 'Home' && guide.data !== undefined && !(exportName in guide.data);
  const shouldPrefetch = useProfile() !== null || screenName === 'More';
  const signedIn = useQuery({ ...SIGNED_IN_BUNDLE_QUERY, enabled: isInSignedInBundle || shouldPrefetch });

  const bundles: (ScreenBundle | undefined)[] = [HOME_BUNDLE, guide.data, signedIn.data];
  const Component = bundles.find((bundle) => bundle && exportName in bundle)?.[exportName];
  return {
    Component: Component as ComponentType<ScreenProps<ScreenName>> | undefined,
    error: guide.error ?? signedIn.error,
  };
}
