import { FontDisplay, useFonts } from 'expo-font';
import { FONT_NAMES } from '@/styles';
import iconFont from '../../assets/fonts/icons.woff2';
import bodyFont from '../../assets/fonts/inter.woff2';
import headingFont from '../../assets/fonts/poppins.woff2';

/** Browsers swap each font in when it arrives, so rendering never waits. */
export function useAppFonts(): boolean {
  useFonts({
    [FONT_NAMES.heading]: { uri: headingFont, display: FontDisplay.SWAP },
    [FONT_NAMES.body]: { uri: bodyFont, display: FontDisplay.SWAP },
    [FONT_NAMES.icons]: { uri: iconFont, display: FontDisplay.BLOCK },
  });
  return true;
}
