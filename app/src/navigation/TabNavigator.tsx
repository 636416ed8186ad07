import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { Activity, type ComponentType, startTransition, useEffect, useState } from 'react';
import { useAppServices } from '@/hooks/useAppServices';
import { prefetchTabs } from '@/lib/prefetch';
import { ScreenGate } from './ScreenGate';
import { type ScreenName, type ScreenProps, TAB_NAMES } from './screenTable';
import { GUIDE_BUNDLE_QUERY } from './useScreenComponent';

const Tabs = createBottomTabNavigator();

/** Until its first visit, a tab renders in React's idle time and runs no effects, so it fetches and announces nothing. */
function TabScreen(props: ScreenProps<ScreenName>) {
  const isFocused = useIsFocused();
  const [wasVisited, setWasVisited] = useState(isFocused);
  if (isFocused && !wasVisited) setWasVisited(true);
  return (
    <Activity mode={wasVisited ? 'visible' : 'hidden'}>
      <ScreenGate {...props} />
    </Activity>
  );
}

/** Returns true once the tabs' code and first data have loaded. Loading starts when `isEnabled` is true. */
function useTabPrefetch(isEnabled: boolean): boolean {
  const services = useAppServices();
  const [isComplete, setIsComplete] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    void Promise.all([services.queryClient.prefetchQuery(GUIDE_BUNDLE_QUERY), prefetchTabs(services)]).then(
      () => startTransition(() => setIsComplete(true)),
    );
  }, [isEnabled, services]);
  return isComplete;
}

/** Once Home has shown, the other tabs are rendered in advance. A visitor who follows a link to one tab loads only that. */
export function TabNavigator() {
  const [wasHomeVisited, setWasHomeVisited] = useState(false);
  const shouldPrerender = useTabPrefetch(wasHomeVisited);
  // As a transition, it waits for Home to be drawn.
  const handleHomeFocus = () => startTransition(() => setWasHomeVisited(true));

  return (
    <Tabs.Navigator
      // `AppFrame` draws the tab bar, so that it stays visible beside stack screens too.
      tabBar={() => null}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, lazy: !shouldPrerender }}
      screenListeners={({ route }) => ({ focus: () => route.name === 'Home' && handleHomeFocus() })}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={TabScreen as ComponentType} />
      ))}
    </Tabs.Navigator>
  );
}
