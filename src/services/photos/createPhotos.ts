import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { RgbaImage } from '@domain/photo/types';
import type { DecodedImage, WithDecodedImage } from '@services/images/DecodedImage';
import { decodePng } from '@services/images/decodePng';
import { limitSize } from '@services/images/limitSize';

import type { NormalizedPhoto, Photos } from './Photos';

const MAX_PHOTO_SIDE_LENGTH = 1600;

/** Longer side of the copy that is searched for transparent pixels. */
const ALPHA_SAMPLE_SIDE_LENGTH = 96;

/** Below 255, because scaling can round the alpha of an opaque pixel down. */
const MIN_OPAQUE_ALPHA = 250;

async function samplePixels(image: DecodedImage, maxSideLength: number): Promise<RgbaImage> {
  return decodePng(await image.encode(limitSize(image.size, maxSideLength), 'png'));
}

function hasTransparency({ data }: RgbaImage): boolean {
  return data.some((value, index) => index % 4 === 3 && value < MIN_OPAQUE_ALPHA);
}

async function normalizeImage(image: DecodedImage): Promise<NormalizedPhoto> {
  // JPEG turns transparent pixels black on Android.
  const sample = await samplePixels(image, ALPHA_SAMPLE_SIDE_LENGTH);
  const extension = hasTransparency(sample) ? 'png' : 'jpg';
  const bytes = await image.encode(limitSize(image.size, MAX_PHOTO_SIDE_LENGTH), extension);
  return { bytes, extension };
}

/** `deletePickedFile` removes the picker's copy of the original, which still has its metadata. */
export function createPhotos(
  withDecodedImage: WithDecodedImage,
  deletePickedFile: (uri: string) => void
): Photos {
  async function importPhoto(result: ImagePickerResult): Promise<NormalizedPhoto | null> {
    if (result.canceled) return null;
    const [{ uri }] = result.assets;
    try {
      return await withDecodedImage(uri, normalizeImage);
    } finally {
      deletePickedFile(uri);
    }
  }

  return {
    pickPhoto: async () => importPhoto(await launchImageLibraryAsync({ mediaTypes: ['images'] })),

    async recoverPickedPhoto() {
      const result = await getPendingResultAsync();
      if (result === null) return null;
      if ('code' in result) throw new Error(`${result.code}: ${result.message}`);
      return importPhoto(result);
    },

    readPixels: (uri, maxSideLength) =>
      withDecodedImage(uri, image => samplePixels(image, maxSideLength)),
  };
}
