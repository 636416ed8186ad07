import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { type ComponentType, useMemo } from 'react';
import { Platform } from 'react-native';
import { AccountSync } from '@/components/account/AccountSync';
import { useAppServices } from '@/hooks/useAppServices';
import { useVillage } from '@/hooks/useVillage';
import { useTheme } from '@/styles';
import { AppFrame } from './AppFrame';
import { buildLinkingOptions } from './linking';
import { ScreenGate } from './ScreenGate';
import { getOwningTab, type ScreenName, STACK_SCREEN_NAMES, type TabName } from './screenTable';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator();

const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On the web a card discards the layout of the screens beneath it. `FocusScope` hides them and keeps it.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};

function getActiveTab({ routes, index }: NavigationState): TabName {
  const route = routes[index];
  const screenName = route?.name === 'Tabs' ? getFocusedRouteNameFromRoute(route) : route?.name;
  return getOwningTab((screenName ?? 'Home') as ScreenName);
}

const stackNavigator = (
  <RootStack.Navigator
    screenOptions={STACK_OPTIONS}
    layout={({ state, children }) => <AppFrame activeTab={getActiveTab(state)}>{children}</AppFrame>}
  >
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    {STACK_SCREEN_NAMES.map((name) => (
      <RootStack.Screen key={name} name={name} component={ScreenGate as ComponentType} />
    ))}
  </RootStack.Navigator>
);

export function RootNavigator() {
  const { serverUrl } = useAppServices();
  const village = useVillage();
  const { isDark, colors } = useTheme();

  const linking = useMemo(() => buildLinkingOptions(serverUrl), [serverUrl]);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [isDark, colors]);

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Fingerpost'} · ${village.name}` }}
    >
      {stackNavigator}
      <AccountSync />
    </NavigationContainer>
  );
}
