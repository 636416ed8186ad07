import { useFonts } from 'expo-font';
import { FONT_NAMES } from '@/styles';
import iconFont from '../../assets/fonts/icons.ttf';
import bodyFont from '../../assets/fonts/inter.ttf';
import headingFont from '../../assets/fonts/poppins.ttf';

export { iconFont };

/** Returns true once text can render. After a load error the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_NAMES.heading]: headingFont,
    [FONT_NAMES.body]: bodyFont,
    [FONT_NAMES.icons]: iconFont,
  });
  return isLoaded || error !== null;
}
