import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { encode } from 'fast-png';

import { createPhotos } from '@services/photos/createPhotos';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/photo.heic';
const pickerResult = { canceled: false, assets: [{ uri: PICKED_URI }] };

function setUp({ size = { width: 800, height: 600 }, alpha = 255 } = {}) {
  const png = encode({ width: 1, height: 1, data: Uint8Array.of(10, 20, 30, alpha) });
  const image = { size, encode: jest.fn(async () => png) };
  const withDecodedImage = jest.fn((_uri, callback) => callback(image));
  const deletePickedFile = jest.fn();
  launchImageLibraryAsync.mockResolvedValue(pickerResult);
  const photos = createPhotos(withDecodedImage, deletePickedFile);
  return { photos, image, withDecodedImage, deletePickedFile };
}

describe('pickPhoto', () => {
  it('opens the picker for images, without editing', async () => {
    await setUp().photos.pickPhoto();
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({ mediaTypes: ['images'] });
  });

  it.each([
    ['a 48-megapixel photo', [8064, 6048], [1600, 1200]],
    ['a portrait photo', [3024, 4032], [1200, 1600]],
    ['a panorama', [16000, 3600], [1600, 360]],
    ['a strip of 1 px', [9000, 1], [1600, 1]],
    ['a small image', [300, 200], [300, 200]],
  ])('encodes %s of %j as %j', async (_name, [width, height], expected) => {
    const { photos, image } = setUp({ size: { width, height } });
    await photos.pickPhoto();
    const expectedSize = { width: expected[0], height: expected[1] };
    expect(image.encode).toHaveBeenLastCalledWith(expectedSize, 'jpg');
  });

  it('keeps a transparent image as PNG', async () => {
    const { photos, image } = setUp({ alpha: 0 });
    expect((await photos.pickPhoto()).extension).toBe('png');
    expect(image.encode).toHaveBeenLastCalledWith(image.size, 'png');
  });

  it("deletes the picker's copy", async () => {
    const { photos, deletePickedFile } = setUp();
    await photos.pickPhoto();
    expect(deletePickedFile).toHaveBeenCalledWith(PICKED_URI);
  });

  it("rejects an unreadable image and still deletes the picker's copy", async () => {
    const { photos, withDecodedImage, deletePickedFile } = setUp();
    withDecodedImage.mockRejectedValue(new Error('unreadable'));
    await expect(photos.pickPhoto()).rejects.toThrow('unreadable');
    expect(deletePickedFile).toHaveBeenCalledWith(PICKED_URI);
  });

  it('resolves to null when the user cancels', async () => {
    const { photos } = setUp();
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickPhoto()).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    const { photos } = setUp();
    launchImageLibraryAsync.mockRejectedValue(new Error('no launcher'));
    await expect(photos.pickPhoto()).rejects.toThrow('no launcher');
  });
});

describe('recoverPickedPhoto', () => {
  it('resolves to null without a pending result', async () => {
    getPendingResultAsync.mockResolvedValue(null);
    expect(await setUp().photos.recoverPickedPhoto()).toBeNull();
  });

  it('normalizes a pending photo', async () => {
    getPendingResultAsync.mockResolvedValue(pickerResult);
    expect(await setUp().photos.recoverPickedPhoto()).toMatchObject({ extension: 'jpg' });
  });

  it('rejects a pending error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'unreadable' });
    await expect(setUp().photos.recoverPickedPhoto()).rejects.toThrow('ERR_READ');
  });
});

it('reads pixels from a PNG within maxSideLength', async () => {
  const { photos, image } = setUp();
  const pixels = await photos.readPixels('file:///photo.jpg', 256);
  expect(image.encode).toHaveBeenCalledWith({ width: 256, height: 192 }, 'png');
  expect([...pixels.data]).toEqual([10, 20, 30, 255]);
});
