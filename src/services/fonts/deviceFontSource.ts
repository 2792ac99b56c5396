import { File } from 'expo-file-system';

import type { FontSource } from './FontSource';
import { loadFontUri } from './loadFontUri';

export const deviceFontSource: FontSource = {
  readBuffer: async role => new File(await loadFontUri(role)).arrayBuffer(),
  readBase64: async role => new File(await loadFontUri(role)).base64(),
};
