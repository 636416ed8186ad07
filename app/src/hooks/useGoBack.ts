import { useNavigation, useRoute } from '@react-navigation/native';
import { SCREEN_TABLE, type ScreenName } from '@/navigation/screenTable';
import { buildReplaceAction } from './useNavigate';

/** Returns to the previous screen, or to the parent of a screen that was opened by its URL. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { parent = 'Home' } = SCREEN_TABLE[useRoute().name as ScreenName];
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(buildReplaceAction(parent));
}
