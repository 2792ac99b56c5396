import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { deviceFontSource } from '@services/fonts/deviceFontSource';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

beforeEach(() => {
  const file = new File(Paths.cache, 'font.ttf');
  file.write(Uint8Array.of(1, 2, 3));
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) });
});

it('reads the local copy of the asset as a buffer', async () => {
  expect([...new Uint8Array(await deviceFontSource.readBuffer('name'))]).toEqual([1, 2, 3]);
});

it('reads the local copy of the asset as base64', async () => {
  expect(await deviceFontSource.readBase64('title')).toBe('AQID');
});

it('rejects when the asset has no local copy', async () => {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: null }) });
  await expect(deviceFontSource.readBuffer('text')).rejects.toThrow('localUri');
});
