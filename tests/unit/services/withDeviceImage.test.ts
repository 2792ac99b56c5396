import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { withDeviceImage } from '@services/images/withDeviceImage';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const savedFile = new File(Paths.cache, 'saved');
let context;
let imageRef;

function encodeImage(extension = 'jpg') {
  return withDeviceImage('file:///photo.heic', image =>
    image.encode({ width: 1600, height: 1200 }, extension)
  );
}

beforeEach(() => {
  imageRef = {
    width: 8000,
    height: 6000,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      savedFile.write(Uint8Array.of(1, 2, 3));
      return { uri: savedFile.uri };
    }),
  };
  context = { resize: jest.fn(), release: jest.fn(), renderAsync: jest.fn(async () => imageRef) };
  ImageManipulator.manipulate.mockReturnValue(context);
});

afterEach(() => jest.restoreAllMocks());

it('reports the size of the decoded bitmap', async () => {
  const size = await withDeviceImage('file:///photo.heic', async image => image.size);
  expect(size).toEqual({ width: 8000, height: 6000 });
});

it.each([
  ['jpg', 'jpeg'],
  ['png', 'png'],
])('saves the extension %s in the format %s', async (extension, format) => {
  await encodeImage(extension);
  expect(imageRef.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
});

it.each([
  ['ios', [1600]],
  ['android', [6400, 3200, 1600]],
])('resizes on %s through the widths %j', async (platform, widths) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await encodeImage();
  expect(context.resize.mock.calls.map(([size]) => size.width)).toEqual(widths);
});

it("returns the bytes and deletes the manipulator's file", async () => {
  expect([...(await encodeImage())]).toEqual([1, 2, 3]);
  expect(savedFile.exists).toBe(false);
});

it('releases both bitmaps when saving fails', async () => {
  imageRef.saveAsync.mockRejectedValue(new Error('disk full'));
  await expect(encodeImage()).rejects.toThrow('disk full');
  expect(imageRef.release).toHaveBeenCalledTimes(2);
});

it('rejects an unreadable image', async () => {
  context.renderAsync.mockRejectedValue(new Error('unreadable'));
  await expect(encodeImage()).rejects.toThrow('unreadable');
});
