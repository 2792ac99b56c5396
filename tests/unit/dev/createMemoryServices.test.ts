import { decode } from 'fast-png';

import { createMemoryFileStore } from '@dev/memory/createMemoryFileStore';
import { createMemoryServices } from '@dev/memory/createMemoryServices';

const pdfRequest = { html: '<p>', pageSize: { width: 420, height: 595 }, fileName: 'Heart.pdf' };

it('writes PDFs to an overriding export store', async () => {
  const exportFiles = createMemoryFileStore('override');
  await createMemoryServices({ exportFiles }).printer.writePdf(pdfRequest);
  expect(await exportFiles.listNames()).toEqual(['Heart.pdf']);
});

it('rejects a copy of a missing file', async () => {
  await expect(createMemoryServices().documentFiles.copy('a', 'b')).rejects.toThrow('"a"');
});

it('captures a valid PNG', async () => {
  const bytes = await createMemoryServices().imageCapture.capturePng(null, { width: 4, height: 4 });
  expect(decode(bytes).width).toBe(1);
});

it.each(['text', 'title', 'name'])('reads the %s font as TrueType', async role => {
  const buffer = await createMemoryServices().fonts.readBuffer(role);
  expect(new DataView(buffer).getUint32(0)).toBe(0x00010000);
});
