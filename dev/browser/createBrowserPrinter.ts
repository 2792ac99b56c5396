import { createMemoryPrinter, type MemoryPrinter } from '@dev/memory/createMemoryPrinter';
import type { FileStore } from '@services/files/FileStore';

import { openPrintDialog } from './openPrintDialog';

export type BrowserPrinter = MemoryPrinter & {
  /** Opens the print dialog on the latest request for `fileName`, without recording a print. */
  openPdf(fileName: string): Promise<void>;
};

/** A page cannot write a PDF, so this printer records the request and prints its HTML. */
export function createBrowserPrinter(exportFiles: FileStore): BrowserPrinter {
  const printer = createMemoryPrinter(exportFiles);
  const recordPrint = printer.printPdf;

  async function openPdf(fileName: string): Promise<void> {
    const request = printer.pdfRequests.findLast(candidate => candidate.fileName === fileName);
    if (!request) throw new Error(`No PDF request has the fileName "${fileName}".`);
    await openPrintDialog(request);
  }

  printer.printPdf = async (fileName, isLandscape) => {
    await openPdf(fileName);
    return recordPrint(fileName, isLandscape);
  };
  return Object.assign(printer, { openPdf });
}
