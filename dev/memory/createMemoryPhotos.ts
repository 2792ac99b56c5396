import type { RgbaImage } from '@domain/photo/types';
import type { NormalizedPhoto, Photos } from '@services/photos/Photos';

export type MemoryPhotos = Photos & {
  /** The result of `pickPhoto`. Null simulates a cancelled picker. */
  pickedPhoto: NormalizedPhoto | null;
  /** The result of the next `recoverPickedPhoto`. */
  pendingPhoto: NormalizedPhoto | null;
  /** The result of `readPixels` for every URI. Blank white by default. */
  pixels: RgbaImage;
};

const BLANK_SIDE_LENGTH = 16;

export function createMemoryPhotos(): MemoryPhotos {
  const photos: MemoryPhotos = {
    pickedPhoto: { bytes: Uint8Array.of(0xff, 0xd8, 0xff, 0xd9), extension: 'jpg' },
    pendingPhoto: null,
    pixels: {
      width: BLANK_SIDE_LENGTH,
      height: BLANK_SIDE_LENGTH,
      data: new Uint8ClampedArray(BLANK_SIDE_LENGTH ** 2 * 4).fill(255),
    },
    pickPhoto: async () => photos.pickedPhoto,
    async recoverPickedPhoto() {
      const photo = photos.pendingPhoto;
      photos.pendingPhoto = null;
      return photo;
    },
    readPixels: async () => photos.pixels,
  };
  return photos;
}
