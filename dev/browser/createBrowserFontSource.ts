import type { FontRole, FontSource } from '@services/fonts/FontSource';
import { loadFontUri } from '@services/fonts/loadFontUri';

import { readBlobAsBase64 } from './readBlobAsBase64';

const FONT_ROLES: FontRole[] = ['text', 'title', 'name'];

async function fetchFont(role: FontRole): Promise<Blob> {
  const response = await fetch(await loadFontUri(role));
  return response.blob();
}

/** Fetches every font at once, so that they stay readable offline, as they do on a phone. */
export async function createBrowserFontSource(): Promise<FontSource> {
  const [text, title, name] = await Promise.all(FONT_ROLES.map(fetchFont));
  const blobs: Record<FontRole, Blob> = { text, title, name };
  return {
    readBuffer: role => blobs[role].arrayBuffer(),
    readBase64: role => readBlobAsBase64(blobs[role]),
  };
}
