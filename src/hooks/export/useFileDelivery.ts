import { useRef, useState } from 'react';

import { useServices } from '@hooks/useServices';
import type { ExportFile } from '@services/sharing/Sharing';

export type DeliveryNotice = 'saved' | 'saveFailed' | 'shareFailed';

type FileDelivery = {
  notice: DeliveryNotice | null;
  shareFile: (file: ExportFile) => void;
  /** Null where the share sheet can save. */
  saveFiles: ((files: ExportFile[]) => void) | null;
};

/** Shares and saves written files, one system dialog at a time: Android rejects a second one. */
export function useFileDelivery(): FileDelivery {
  const { sharing } = useServices();
  const { saveToDirectory } = sharing;
  const [notice, setNotice] = useState<DeliveryNotice | null>(null);
  const isDialogOpen = useRef(false);

  async function openDialog(
    open: () => Promise<void | 'saved' | 'cancelled'>,
    failureNotice: DeliveryNotice
  ): Promise<void> {
    if (isDialogOpen.current) return;
    isDialogOpen.current = true;
    setNotice(null);
    try {
      if ((await open()) === 'saved') setNotice('saved');
    } catch {
      setNotice(failureNotice);
    } finally {
      isDialogOpen.current = false;
    }
  }

  return {
    notice,
    shareFile: file => void openDialog(() => sharing.shareFile(file), 'shareFailed'),
    saveFiles:
      saveToDirectory && (files => void openDialog(() => saveToDirectory(files), 'saveFailed')),
  };
}
