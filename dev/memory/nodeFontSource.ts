import type { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FontRole, FontSource } from '@services/fonts/FontSource';

const FONT_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/nunito/package.json'));

const FONT_WEIGHTS: Record<FontRole, string> = {
  text: '600SemiBold',
  title: '800ExtraBold',
  name: '900Black',
};

function readFontFile(role: FontRole): Buffer {
  const weight = FONT_WEIGHTS[role];
  return readFileSync(path.join(FONT_DIRECTORY, weight, `Nunito_${weight}.ttf`));
}

/** Reads the bundled fonts from node_modules. */
export const nodeFontSource: FontSource = {
  readBuffer: async role => Uint8Array.from(readFontFile(role)).buffer,
  readBase64: async role => readFontFile(role).toString('base64'),
};
