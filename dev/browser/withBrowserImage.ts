import type { Size } from '@domain/geometry/types';
import {
  JPEG_QUALITY,
  type ImageExtension,
  type WithDecodedImage,
} from '@services/images/DecodedImage';

import { getMimeType } from './getMimeType';

async function encodeImage(
  image: HTMLImageElement,
  { width, height }: Size,
  extension: ImageExtension
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: getMimeType(extension), quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

// `HTMLImageElement.decode` rejects images that exceed the browser's decoded-image cache.
function loadImage(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error('The browser cannot decode the image.'));
    image.src = uri;
  });
}

export const withBrowserImage: WithDecodedImage = async (uri, callback) => {
  const image = await loadImage(uri);
  return callback({
    size: { width: image.naturalWidth, height: image.naturalHeight },
    encode: (size, extension) => encodeImage(image, size, extension),
  });
};
