import {
  CommonActions,
  type NavigationState,
  StackActions,
  TabActions,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { isTabName, type ScreenName, type ScreenTarget } from '@/navigation/screenTable';

function buildNavigateAction(
  name: ScreenName,
  params: object | undefined,
  state: NavigationState | undefined,
) {
  if (!isTabName(name)) return CommonActions.navigate(name, params, { pop: true });
  const areTabsShown = state?.type === 'tab' || state?.routes.at(-1)?.name === 'Tabs';
  // An action for the stack renders the navigators twice, so it is used only to uncover the tabs.
  return areTabsShown
    ? TabActions.jumpTo(name, params)
    : CommonActions.navigate('Tabs', { screen: name, params }, { pop: true });
}

export function buildReplaceAction(name: ScreenName, params?: object) {
  // `popTo` replaces the current screen when the target is not in the stack.
  return isTabName(name)
    ? StackActions.popTo('Tabs', { screen: name, params })
    : StackActions.popTo(name, params);
}

export function useNavigate() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      navigateTo: (...[name, params]: ScreenTarget) =>
        navigation.dispatch(buildNavigateAction(name, params, navigation.getState())),
      /** Removes the current screen, so that Back does not return to it. */
      replaceWith: (...[name, params]: ScreenTarget) => navigation.dispatch(buildReplaceAction(name, params)),
    }),
    [navigation],
  );
}
