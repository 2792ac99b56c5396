import type { PdfRequest } from '@services/printer/Printer';

const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which offers "Save as PDF", on the HTML of `request`. */
export async function openPrintDialog({ html, pageSize }: PdfRequest): Promise<void> {
  // Some browsers return from `print` while the dialog is open, so a frame stays until the next.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = `${html}<style>@page{size:${pageSize.width}pt ${pageSize.height}pt}</style>`;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const frameWindow = frame.contentWindow!;
  await Promise.all([...frameWindow.document.fonts].map(font => font.load()));
  frameWindow.print();
}
