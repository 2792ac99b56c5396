import type { Size } from '@domain/geometry/types';

// Byte offsets in the IHDR chunk, which every PNG starts with.
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

export function readPngSize(bytes: Uint8Array): Size {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return { width: view.getUint32(WIDTH_OFFSET), height: view.getUint32(HEIGHT_OFFSET) };
}
