import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';

import type { DeviceFileStore } from '@services/files/createDeviceFileStore';
import { hasErrorCode } from '@services/hasErrorCode';

import type { ExportFile, Sharing } from './Sharing';

/** Resolves to null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

export function createDeviceSharing(exportFiles: DeviceFileStore): Sharing {
  async function shareFile({ name, mimeType }: ExportFile): Promise<void> {
    // An iPad shows the share sheet as a popover that points at `anchor`.
    const { width, height } = Dimensions.get('window');
    const anchor = { x: width / 2, y: height / 2, width: 1, height: 1 };
    await shareAsync(exportFiles.getFile(name).uri, { mimeType, anchor });
  }

  async function saveToDirectory(files: ExportFile[]): Promise<'saved' | 'cancelled'> {
    const directory = await pickDirectory();
    if (directory === null) return 'cancelled';

    for (const { name, mimeType } of files) {
      const bytes = await exportFiles.getFile(name).bytes();
      await directory.createFile(name, mimeType).write(bytes);
    }
    return 'saved';
  }

  // Android's share sheet has no dependable save target.
  return { shareFile, saveToDirectory: Platform.OS === 'android' ? saveToDirectory : null };
}
