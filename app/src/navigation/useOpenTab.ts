import {
  CommonActions,
  type NavigationState,
  type PartialState,
  useNavigation,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import { useNavigate } from '@/hooks/useNavigate';
import type { TabName } from './screenTable';

export function useOpenTab(): (name: TabName) => void {
  const navigation = useNavigation();
  const { navigateTo } = useNavigate();

  return (name) => {
    const stackState: NavigationState | undefined = navigation.getState();
    const coveredTabs = stackState?.routes.slice(0, -1).find((route) => route.name === 'Tabs');
    if (Platform.OS !== 'web' || !coveredTabs) return navigateTo(name);
    const state = { routes: [{ ...coveredTabs, params: { screen: name } }] } as PartialState<NavigationState>;
    // A reset replaces the current history entry. A pop would replace the previous tab's, and Back would skip it.
    navigation.dispatch(CommonActions.reset(state));
  };
}
