import type { Page } from '@playwright/test';

/** A JPEG APP1 segment whose only tag is Orientation = 6: rotate 90 degrees clockwise to view. */
const EXIF_ROTATE_90_SEGMENT = Buffer.from(
  'ffe10022' +
    '457869660000' +
    '4d4d002a00000008' +
    '0001' +
    '011200030000000100060000' +
    '00000000',
  'hex'
);

/** Returns an image whose left half is red. The right half is blue, or transparent in a PNG. */
export async function createPhotoFile(
  page: Page,
  width: number,
  height: number,
  format: 'jpeg' | 'png' = 'jpeg'
) {
  const mimeType = `image/${format}`;
  const dataUrl = await page.evaluate(
    ({ width, height, mimeType }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = 'red';
      context.fillRect(0, 0, width / 2, height);
      context.fillStyle = mimeType === 'image/png' ? 'transparent' : 'blue';
      context.fillRect(width / 2, 0, width / 2, height);
      return canvas.toDataURL(mimeType);
    },
    { width, height, mimeType }
  );
  return {
    name: `photo.${format}`,
    mimeType,
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

export function addExifRotation(file) {
  const startMarker = file.buffer.subarray(0, 2);
  const segments = file.buffer.subarray(2);
  return { ...file, buffer: Buffer.concat([startMarker, EXIF_ROTATE_90_SEGMENT, segments]) };
}

export async function listStoredPhotoNames(page: Page) {
  const names = await page.evaluate(() => window.mazeletDev.documentFiles.listNames());
  return names.filter(name => name.includes('.photo.'));
}

/** Returns the size, the bytes and the top right RGBA pixel of the only stored photo. */
export async function readStoredPhoto(page: Page) {
  const [name] = await listStoredPhotoNames(page);
  const { base64, ...image } = await page.evaluate(async fileName => {
    const { documentFiles } = window.mazeletDev;
    const response = await fetch(documentFiles.getUri(fileName));
    const bitmap = await createImageBitmap(await response.blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const topRightPixel = [...context.getImageData(width - 1, 0, 1, 1).data];
    return { width, height, topRightPixel, base64: await documentFiles.readBase64(fileName) };
  }, name);
  return { ...image, bytes: Buffer.from(base64, 'base64') };
}
