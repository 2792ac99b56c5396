import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@config/fonts';

/** Loads the text and icon fonts, and returns true once loading has succeeded or failed. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.text]: Nunito_600SemiBold,
    [FONT_FAMILIES.title]: Nunito_800ExtraBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
