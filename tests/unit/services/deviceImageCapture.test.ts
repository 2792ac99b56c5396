import { File } from 'expo-file-system';
import { encode } from 'fast-png';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { deviceImageCapture } from '@services/imageCapture/deviceImageCapture';
import { readPngSize } from '@services/images/readPngSize';
import { withDeviceImage } from '@services/images/withDeviceImage';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('@services/images/withDeviceImage', () => ({ withDeviceImage: jest.fn() }));

const CAPTURE_PATH = '/mock/cache/capture.png';
const CAPTURE_URI = `file://${CAPTURE_PATH}`;
const pixelSize = { width: 20, height: 30 };
const view = {};

function createPng({ width, height }) {
  return encode({ width, height, channels: 1, data: new Uint8Array(width * height) });
}

function capture(platform, capturedSize = pixelSize) {
  jest.replaceProperty(Platform, 'OS', platform);
  new File(CAPTURE_URI).write(createPng(capturedSize));
  captureRef.mockResolvedValue(platform === 'ios' ? CAPTURE_PATH : CAPTURE_URI);
  return deviceImageCapture.capturePng(view, pixelSize);
}

beforeEach(() => {
  jest.clearAllMocks();
  withDeviceImage.mockImplementation((_uri, callback) => callback({ encode: createPng }));
});

it.each([
  ['android', { width: 20, height: 30 }],
  ['ios', { useRenderInContext: true }],
])('captures on %s with %j', async (platform, options) => {
  await capture(platform);
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'tmpfile', ...options });
});

it('does not re-encode a capture of the exact size', async () => {
  expect(readPngSize(await capture('ios'))).toEqual(pixelSize);
  expect(withDeviceImage).not.toHaveBeenCalled();
});

it('corrects a difference of 1 px', async () => {
  expect(readPngSize(await capture('ios', { width: 21, height: 30 }))).toEqual(pixelSize);
});

it('releases the temporary file when the correction fails', async () => {
  withDeviceImage.mockRejectedValue(new Error('out of memory'));
  await expect(capture('ios', { width: 21, height: 30 })).rejects.toThrow('out of memory');
  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_PATH);
});

it('rejects when the capture fails', async () => {
  captureRef.mockRejectedValueOnce(new Error('no view'));
  await expect(capture('android')).rejects.toThrow('no view');
});
