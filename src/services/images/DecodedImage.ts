import type { Size } from '@domain/geometry/types';

export type ImageExtension = 'jpg' | 'png';

/** JPEG quality, from 0 to 1. */
export const JPEG_QUALITY = 0.85;

/** An upright bitmap in memory. */
export interface DecodedImage {
  size: Size;
  /** Scales the bitmap to `size` and encodes its pixels, without metadata. */
  encode(size: Size, extension: ImageExtension): Promise<Uint8Array>;
}

/** Decodes the image at `uri`, passes it to `callback` and frees the bitmap afterwards. */
export type WithDecodedImage = <Result>(
  uri: string,
  callback: (image: DecodedImage) => Promise<Result>
) => Promise<Result>;
