import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { accountScreens } from './screens/account';
import { bookingScreens } from './screens/bookings';
import { deskScreens } from './screens/desk';
import { groundScreens } from './screens/grounds';
import { guideScreens } from './screens/guide';
import { libraryScreens } from './screens/library';
import { parkingScreens } from './screens/parking';
import { reportScreens } from './screens/reports';
import { staffScreens } from './screens/staff';

const screens = {
  Home: { path: '' },
  More: { path: 'more' },
  NotFound: { path: '*', parent: 'Home' },
  ...accountScreens,
  ...bookingScreens,
  ...deskScreens,
  ...groundScreens,
  ...guideScreens,
  ...libraryScreens,
  ...parkingScreens,
  ...reportScreens,
  ...staffScreens,
} as const;

export type ScreenName = keyof typeof screens;

export type ScreenParams = {
  [Name in ScreenName]: (typeof screens)[Name] extends { params: { type?: [infer Params] } }
    ? Params
    : undefined;
};

/** A screen's name, followed by its parameters when it requires any. */
export type ScreenTarget = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [Name, ScreenParams[Name]?]
    : [Name, ScreenParams[Name]];
}[ScreenName];

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

interface ScreenDefinition {
  path: string;
  /** The screen that Back opens when there is no history. Tabs have none. */
  parent?: ScreenName;
  access?: 'signedIn' | 'staff';
}

export const SCREEN_TABLE: Record<ScreenName, ScreenDefinition> = screens;

export const TAB_NAMES = ['Home', 'Directory', 'Events', 'Parking', 'More'] as const satisfies ScreenName[];
export type TabName = (typeof TAB_NAMES)[number];

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some((tabName) => tabName === name);
}

export const STACK_SCREEN_NAMES = (Object.keys(screens) as ScreenName[]).filter((name) => !isTabName(name));

export function getOwningTab(name: ScreenName): TabName {
  return isTabName(name) ? name : getOwningTab(SCREEN_TABLE[name].parent ?? 'Home');
}
