import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { Asset } from 'expo-asset';

import type { FontRole } from './FontSource';

const FONT_MODULES: Record<FontRole, number> = {
  text: Nunito_600SemiBold,
  title: Nunito_800ExtraBold,
  name: Nunito_900Black,
};

/** Resolves to a readable URI of the bundled font. Android first copies it out of the app package. */
export async function loadFontUri(role: FontRole): Promise<string> {
  const { localUri } = await Asset.fromModule(FONT_MODULES[role]).downloadAsync();
  if (localUri === null) throw new Error(`The font asset for role "${role}" has no localUri.`);
  return localUri;
}
