import { useNavigation, useRoute } from '@react-navigation/native';
import { SCREEN_TABLE, type ScreenName } from '@/navigation/screenTable';
import { buildReplaceAction } from './useNavigate';

function selectPathParams(screenName: ScreenName, params: object): object {
  const { path } = SCREEN_TABLE[screenName];
  return Object.fromEntries(Object.entries(params).filter(([name]) => path.includes(`:${name}`)));
}

/** Returns to the previous screen, or to the parent of a screen that was opened by its URL. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { name, params = {} } = useRoute();
  const { parent = 'Home' } = SCREEN_TABLE[name as ScreenName];
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(buildReplaceAction(parent, selectPathParams(parent, params)));
  };
}
