import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { Size } from '@domain/geometry/types';
import { deleteFile } from '@services/files/deleteFile';

import { JPEG_QUALITY, type ImageExtension, type WithDecodedImage } from './DecodedImage';

const SAVE_FORMATS: Record<ImageExtension, SaveFormat> = {
  jpg: SaveFormat.JPEG,
  png: SaveFormat.PNG,
};

/** Android scales bilinearly, which drops thin lines when one step shrinks by more than half. */
function listResizeSteps(sourceSize: Size, targetSize: Size): Size[] {
  const doubledSize = { width: targetSize.width * 2, height: targetSize.height * 2 };
  return Platform.OS === 'android' && doubledSize.width < sourceSize.width
    ? [...listResizeSteps(sourceSize, doubledSize), targetSize]
    : [targetSize];
}

async function renderImage(source: string | ImageRef, resizeSteps: Size[]): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    resizeSteps.forEach(size => context.resize(size));
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function readAndDeleteFile(uri: string): Promise<Uint8Array> {
  try {
    return await new File(uri).bytes();
  } finally {
    deleteFile(uri);
  }
}

async function encodeImage(
  source: ImageRef,
  size: Size,
  extension: ImageExtension
): Promise<Uint8Array> {
  const image = await renderImage(source, listResizeSteps(source, size));
  try {
    const { uri } = await image.saveAsync({
      format: SAVE_FORMATS[extension],
      compress: JPEG_QUALITY,
    });
    return await readAndDeleteFile(uri);
  } finally {
    image.release();
  }
}

/** Decodes every format that the system does, HEIC included, and applies the EXIF orientation. */
export const withDeviceImage: WithDecodedImage = async (uri, callback) => {
  const source = await renderImage(uri, []);
  try {
    return await callback({
      size: { width: source.width, height: source.height },
      encode: (size, extension) => encodeImage(source, size, extension),
    });
  } finally {
    source.release();
  }
};
