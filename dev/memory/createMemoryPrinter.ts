import type { FileStore } from '@services/files/FileStore';
import type { PdfRequest, Printer } from '@services/printer/Printer';

export type MemoryPrinter = Printer & {
  pdfRequests: PdfRequest[];
  prints: { fileName: string; isLandscape: boolean }[];
  printOutcome: 'handedOff' | 'cancelled';
};

/** The file that `writePdf` writes contains the request's HTML. */
export function createMemoryPrinter(exportFiles: FileStore): MemoryPrinter {
  const printer: MemoryPrinter = {
    pdfRequests: [],
    prints: [],
    printOutcome: 'handedOff',
    async writePdf(request) {
      printer.pdfRequests.push(request);
      await exportFiles.write(request.fileName, request.html);
    },
    async printPdf(fileName, isLandscape) {
      printer.prints.push({ fileName, isLandscape });
      return printer.printOutcome;
    },
  };
  return printer;
}
