import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useMemo, useState } from 'react';
import { enableScreens } from 'react-native-screens';
import { AccountSync } from '@/components/account/AccountSync';
import { useAppServices } from '@/hooks/useAppServices';
import { useVillage } from '@/hooks/useVillage';
import { useTheme } from '@/styles';
import { AppFrame } from './AppFrame';
import { buildLinkingOptions, type RootParams } from './linking';
import { ScreenGate } from './ScreenGate';
import { getOwningTab, type ScreenName, STACK_SCREEN_NAMES, TAB_NAMES, type TabName } from './screenTable';

// Off by default on the web, where inactive tabs would then stay focusable.
enableScreens();

const RootStack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();
const GatedScreen = ScreenGate as ComponentType;

function TabNavigator() {
  return (
    // `AppFrame` draws the tab bar, so that it stays visible beside stack screens too.
    <Tabs.Navigator tabBar={() => null} backBehavior="fullHistory" screenOptions={{ headerShown: false }}>
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={GatedScreen} />
      ))}
    </Tabs.Navigator>
  );
}

const stackNavigator = (
  <RootStack.Navigator screenOptions={{ headerShown: false }}>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    {STACK_SCREEN_NAMES.map((name) => (
      <RootStack.Screen key={name} name={name} component={GatedScreen} />
    ))}
  </RootStack.Navigator>
);

export function RootNavigator() {
  const { serverUrl } = useAppServices();
  const village = useVillage();
  const { isDark, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const [activeTab, setActiveTab] = useState<TabName | null>(null);

  const linking = useMemo(() => buildLinkingOptions(serverUrl), [serverUrl]);
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [isDark, colors]);

  function updateActiveTab(): void {
    const route = navigationRef.getCurrentRoute();
    if (route && route.name !== 'Tabs') setActiveTab(getOwningTab(route.name as ScreenName));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Fingerpost'} · ${village.name}` }}
      onReady={updateActiveTab}
      onStateChange={updateActiveTab}
    >
      <AppFrame activeTab={activeTab}>{stackNavigator}</AppFrame>
      <AccountSync />
    </NavigationContainer>
  );
}
