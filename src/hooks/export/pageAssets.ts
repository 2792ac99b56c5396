import { parseFont } from '@domain/lettering/parseFont';
import { createMeasureText } from '@rendering/page/measureText';
import type { MeasureText } from '@rendering/page/types';
import type { FileStore } from '@services/files/FileStore';
import type { FontSource } from '@services/fonts/FontSource';

/** Measures with the title font. The text font is slightly narrower, so it fits wherever that does. */
export async function loadMeasureText(fonts: FontSource): Promise<MeasureText> {
  return createMeasureText(parseFont(await fonts.readBuffer('title')));
}

export async function readPhotoDataUri(
  documentFiles: FileStore,
  photoName: string | null
): Promise<string | null> {
  if (photoName === null) return null;
  const mimeType = photoName.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await documentFiles.readBase64(photoName)}`;
}
