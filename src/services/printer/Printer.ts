import type { Size } from '@domain/geometry/types';

export type PdfRequest = {
  html: string;
  /** Page size in whole points, already swapped for landscape. */
  pageSize: Size;
  /** Name of the file to write in `Services.exportFiles`. */
  fileName: string;
};

export interface Printer {
  writePdf(request: PdfRequest): Promise<void>;
  /** Opens the system print dialog. Only iOS reports `cancelled`. */
  printPdf(fileName: string, isLandscape: boolean): Promise<'handedOff' | 'cancelled'>;
}
