import { StackActions, useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import { useNavigate } from '@/hooks/useNavigate';
import type { TabName } from './screenTable';

export function useOpenTab(): (name: TabName) => void {
  const navigation = useNavigation();
  const { navigateTo } = useNavigate();

  return (name) => {
    const coveredRoutes: { name: string }[] = navigation.getState()?.routes.slice(0, -1) ?? [];
    if (Platform.OS !== 'web' || !coveredRoutes.some((route) => route.name === 'Tabs'))
      return navigateTo(name);
    // As one action, the pop would overwrite the previous tab's history entry, and Back would skip that tab.
    navigation.dispatch(StackActions.popTo('Tabs'));
    requestAnimationFrame(() => navigateTo(name));
  };
}
