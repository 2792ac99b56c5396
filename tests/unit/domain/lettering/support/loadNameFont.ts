import { nodeFontSource } from '@dev/memory/nodeFontSource';
import { parseFont } from '@domain/lettering/parseFont';

export async function loadNameFont() {
  return parseFont(await nodeFontSource.readBuffer('name'));
}
