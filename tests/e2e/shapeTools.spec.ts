import type { AppPage } from './support/AppPage';
import { sharePdf } from './support/exportSheet';
import { readPdfPages, readPdfStructure } from './support/inspectPdf';
import { expect, test } from './support/test';

function getNameField({ page }: AppPage) {
  return page.getByRole('textbox', { name: 'Name or word' });
}

async function exportDrawing(app: AppPage) {
  await app.tapButton('Next');
  await app.tapButton('Export');
  return sharePdf(app);
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.tapButton('Draw a shape');
});

test('a typed name becomes a landscape PDF with that name as its title', async ({
  app,
  context,
}) => {
  await app.tapButton('Name');
  await getNameField(app).pressSequentially('Maximilian');
  await app.tapButton('Use it');

  const pdf = await exportDrawing(app);

  const [{ width, height }] = (await readPdfStructure(pdf)).pageSizesMm;
  expect(width).toBeGreaterThan(height);
  expect(await readPdfPages(context, pdf)).toMatchObject([
    { text: expect.stringContaining('Maximilian') },
  ]);
});

test('a starter shape becomes a PDF', async ({ app, context }) => {
  await app.tapButton('Shapes');
  await app.tapButton('Pumpkin');

  const pdf = await exportDrawing(app);

  expect(await readPdfPages(context, pdf)).toMatchObject([
    { text: expect.stringContaining('Start') },
  ]);
});

test('the Name sheet fits above the keyboard of a small phone', async ({ app, page }) => {
  await app.tapButton('Name');
  // A browser has no keyboard, so the window shrinks to what one leaves of 360 x 640.
  await page.setViewportSize({ width: 360, height: 340 });
  await getNameField(app).fill('Zoë Li');

  const preview = page.getByRole('img', { name: 'Preview of Zoë Li' });
  for (const element of [preview, getNameField(app), app.getButton('Use it')]) {
    await expect(element).toBeInViewport({ ratio: 1 });
  }
});
