import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { createDeviceFileStore } from '@services/files/createDeviceFileStore';
import { createDevicePrinter, RENDER_TIMEOUT_MS } from '@services/printer/createDevicePrinter';

jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

const request = { html: '<p>', pageSize: { width: 595, height: 420 }, fileName: 'Heart #1.pdf' };
const exportFiles = createDeviceFileStore(Paths.cache, 'exports');
const renderedFile = new File(Paths.cache, 'rendered.pdf');
let printer;

beforeEach(() => {
  jest.useFakeTimers();
  printAsync.mockReset();
  printToFileAsync.mockReset().mockImplementation(async () => {
    renderedFile.write('pdf');
    return { uri: renderedFile.uri };
  });
  printer = createDevicePrinter(exportFiles);
});

afterEach(() => jest.useRealTimers());

describe('writePdf', () => {
  it('passes the page size without margins or orientation', async () => {
    await printer.writePdf(request);
    expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 420 });
  });

  it('moves the rendered file to fileName', async () => {
    await printer.writePdf(request);
    expect(await exportFiles.listNames()).toEqual(['Heart #1.pdf']);
    expect(renderedFile.exists).toBe(false);
  });

  it('rejects when the render fails', async () => {
    printToFileAsync.mockRejectedValue(new Error('not rendered'));
    await expect(printer.writePdf(request)).rejects.toThrow('not rendered');
  });

  it('starts no render while another runs', async () => {
    printToFileAsync.mockReturnValue(new Promise(() => {}));
    printer.writePdf(request);
    printer.writePdf(request);
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });

  it('rejects a hung render at the timeout and runs the next', async () => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    const results = Promise.allSettled([printer.writePdf(request), printer.writePdf(request)]);
    await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
    expect((await results).map(result => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});

describe('printPdf', () => {
  beforeEach(() => printer.writePdf(request));

  it.each([
    [false, 'portrait'],
    [true, 'landscape'],
  ])('hands off the file URI when isLandscape is %s', async (isLandscape, orientation) => {
    expect(await printer.printPdf(request.fileName, isLandscape)).toBe('handedOff');
    const uri = 'file:///mock/cache/exports/Heart%20%231.pdf';
    expect(printAsync).toHaveBeenCalledWith({ uri, orientation });
  });

  it('reports the cancellation of the iOS dialog', async () => {
    printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
    expect(await printer.printPdf(request.fileName, false)).toBe('cancelled');
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue(new Error('job failed'));
    await expect(printer.printPdf(request.fileName, false)).rejects.toThrow('job failed');
  });

  it('rejects a missing file before the dialog opens', async () => {
    await expect(printer.printPdf('missing.pdf', false)).rejects.toThrow('missing.pdf');
    expect(printAsync).not.toHaveBeenCalled();
  });
});
