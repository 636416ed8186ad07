import type { ComponentType } from 'react';
import { buildChunkQuery } from '@/lib/chunkQuery';
import type * as guideBundle from '@/screens/guideBundle';
import { HomeScreen } from '@/screens/home/HomeScreen';
import type * as signedInBundle from '@/screens/signedInBundle';
import { accountScreens } from './screens/account';
import { SCREEN_TABLE, type ScreenName, type ScreenProps } from './screenTable';

/** The component of screen `X` is exported as `XScreen`. */
type ScreenComponents = { [Name in ScreenName as `${Name}Screen`]: ComponentType<ScreenProps<Name>> };

/** The constraint fails to compile if the bundles together lack a screen. */
type PartOf<Bundles extends ScreenComponents> = Partial<Pick<Bundles, keyof ScreenComponents>>;

const HOME_BUNDLE = { HomeScreen };

type ScreenBundle = PartOf<typeof HOME_BUNDLE & typeof guideBundle & typeof signedInBundle>;

// Metro loads whatever two lazy chunks share up front. Residents' and staff screens share the form
// library and controls, so they are one chunk, which keeps all of that out of a visitor's first load.
export const GUIDE_BUNDLE_QUERY = buildChunkQuery<ScreenBundle>(
  'guide',
  () => import('@/screens/guideBundle'),
);
export const SIGNED_IN_BUNDLE_QUERY = buildChunkQuery<ScreenBundle>(
  'signedIn',
  () => import('@/screens/signedInBundle'),
);

const HOME_BUNDLE_QUERY = {
  ...buildChunkQuery<ScreenBundle>('home', async () => HOME_BUNDLE),
  initialData: HOME_BUNDLE,
};

export function getBundleQuery(screenName: ScreenName): typeof GUIDE_BUNDLE_QUERY {
  if (screenName === 'Home') return HOME_BUNDLE_QUERY;
  return SCREEN_TABLE[screenName].access || screenName in accountScreens
    ? SIGNED_IN_BUNDLE_QUERY
    : GUIDE_BUNDLE_QUERY;
}
