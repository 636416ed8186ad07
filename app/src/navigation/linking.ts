import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { SCREEN_TABLE, type ScreenName, STACK_SCREEN_NAMES, TAB_NAMES } from './screenTable';

type RootParams = { Tabs: NavigatorScreenParams<ParamListBase> };

function getPaths(names: readonly ScreenName[]) {
  return Object.fromEntries(names.map((name) => [name, SCREEN_TABLE[name].path]));
}

export function buildLinkingOptions(serverUrl: string): LinkingOptions<RootParams> {
  return {
    prefixes: [createURL('/'), 'fingerpost://', serverUrl],
    // The default discards the launch link after 150 ms, which a slow cold start exceeds.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      // On phones the tabs lie beneath a linked screen, so that Android's Back button stays in the app.
      initialRouteName: Platform.OS === 'web' ? undefined : 'Tabs',
      screens: { Tabs: { screens: getPaths(TAB_NAMES) }, ...getPaths(STACK_SCREEN_NAMES) },
    },
  };
}
