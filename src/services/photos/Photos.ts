import type { RgbaImage } from '@domain/photo/types';

/** An upright, downsized, re-encoded image without metadata. Transparent sources stay PNG. */
export type NormalizedPhoto = { bytes: Uint8Array; extension: 'jpg' | 'png' };

export interface Photos {
  /** Resolves to null when the user cancels. Rejects when the picker fails or the image is unreadable. */
  pickPhoto(): Promise<NormalizedPhoto | null>;
  /** Resolves to the photo picked while Android destroyed the activity, once; otherwise to null. */
  recoverPickedPhoto(): Promise<NormalizedPhoto | null>;
  /** Decodes the image at `uri`, scaled so that its longer side is at most `maxSideLength` pixels. */
  readPixels(uri: string, maxSideLength: number): Promise<RgbaImage>;
}
