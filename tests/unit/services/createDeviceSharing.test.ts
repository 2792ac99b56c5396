import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';

import { createDeviceFileStore } from '@services/files/createDeviceFileStore';
import { createDeviceSharing } from '@services/sharing/createDeviceSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportFiles = createDeviceFileStore(Paths.cache, 'exports');
const puzzleFile = { name: '100% Heart.png', mimeType: 'image/png' };
const solutionFile = { name: 'Solution.png', mimeType: 'image/png' };

function createSharing(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createDeviceSharing(exportFiles);
}

afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it('passes the escaped URI and the MIME type', async () => {
    await createSharing('android').shareFile(puzzleFile);
    expect(shareAsync).toHaveBeenLastCalledWith(
      'file:///mock/cache/exports/100%25%20Heart.png',
      expect.objectContaining({ mimeType: 'image/png' })
    );
  });

  it('anchors the iPad popover at the centre of the window', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 820, height: 1180 });
    await createSharing('ios').shareFile(puzzleFile);
    expect(shareAsync.mock.lastCall[1].anchor).toMatchObject({ x: 410, y: 590 });
  });

  it('rejects when the share sheet fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('in progress'));
    await expect(createSharing('android').shareFile(puzzleFile)).rejects.toThrow('in progress');
  });
});

describe('saveToDirectory', () => {
  it('is null on iOS', () => {
    expect(createSharing('ios').saveToDirectory).toBeNull();
  });

  it('writes every file to the picked directory', async () => {
    const savedFiles = [];
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue({
      createFile: (name, mimeType) => ({
        write: bytes => savedFiles.push({ name, mimeType, bytes: [...bytes] }),
      }),
    });
    await exportFiles.write(puzzleFile.name, Uint8Array.of(1));
    await exportFiles.write(solutionFile.name, Uint8Array.of(2));

    const outcome = await createSharing('android').saveToDirectory([puzzleFile, solutionFile]);

    expect(outcome).toBe('saved');
    expect(savedFiles).toEqual([
      { ...puzzleFile, bytes: [1] },
      { ...solutionFile, bytes: [2] },
    ]);
  });

  it('reports a cancelled picker', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
    expect(await createSharing('android').saveToDirectory([puzzleFile])).toBe('cancelled');
  });

  it('rejects when the picker fails', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('no launcher'));
    await expect(createSharing('android').saveToDirectory([])).rejects.toThrow('no launcher');
  });
});
