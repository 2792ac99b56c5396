import type { ExportFile, Sharing } from '@services/sharing/Sharing';

export type MemorySharing = Sharing & {
  sharedFiles: ExportFile[];
  savedFiles: ExportFile[];
  saveOutcome: 'saved' | 'cancelled';
};

/** Behaves like iOS, or like Android when `canSaveToDirectory` is true. */
export function createMemorySharing({ canSaveToDirectory = false } = {}): MemorySharing {
  async function saveToDirectory(files: ExportFile[]): Promise<'saved' | 'cancelled'> {
    if (sharing.saveOutcome === 'saved') sharing.savedFiles.push(...files);
    return sharing.saveOutcome;
  }

  const sharing: MemorySharing = {
    sharedFiles: [],
    savedFiles: [],
    saveOutcome: 'saved',
    async shareFile(file) {
      sharing.sharedFiles.push(file);
    },
    saveToDirectory: canSaveToDirectory ? saveToDirectory : null,
  };
  return sharing;
}
