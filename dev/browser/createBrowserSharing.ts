import type { FileStore } from '@services/files/FileStore';
import type { ExportFile, Sharing } from '@services/sharing/Sharing';

import type { BrowserPrinter } from './createBrowserPrinter';

export type BrowserSharing = Sharing & { sharedFiles: ExportFile[] };

/** Sharing a PNG downloads it. Sharing a PDF opens the print dialog. */
export function createBrowserSharing(
  exportFiles: FileStore,
  printer: BrowserPrinter
): BrowserSharing {
  const sharedFiles: ExportFile[] = [];

  function downloadFile(name: string): void {
    const uri = exportFiles.getUri(name);
    if (uri === null) throw new Error(`The export file "${name}" does not exist.`);
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  }

  return {
    sharedFiles,
    async shareFile(file) {
      if (file.mimeType === 'application/pdf') await printer.openPdf(file.name);
      else downloadFile(file.name);
      sharedFiles.push(file);
    },
    saveToDirectory: null,
  };
}
