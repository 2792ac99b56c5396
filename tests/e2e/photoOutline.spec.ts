import type { AppPage } from './support/AppPage';
import { sharePdf } from './support/exportSheet';
import { readPdfPages } from './support/inspectPdf';
import { readWallEdges, toCorners } from './support/readMaze';
import { expect, test } from './support/test';

/** A 1200 x 800 photo of a disc of radius 300, left of the centre, under uneven light. */
async function createDiscPhoto({ page }: AppPage) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 800 });
    const context = canvas.getContext('2d');
    const light = context.createLinearGradient(0, 0, 1200, 800);
    light.addColorStop(0, '#F5F0E6');
    light.addColorStop(1, '#BDB8AE');
    context.fillStyle = light;
    context.fillRect(0, 0, 1200, 800);
    context.fillStyle = '#C2410C';
    context.arc(420, 400, 300, 0, 2 * Math.PI);
    context.fill();
    return canvas.toDataURL('image/jpeg');
  });
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'disc.jpg', mimeType: 'image/jpeg', buffer };
}

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  const photo = await createDiscPhoto(app);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton('Trace a photo'),
  ]);
  await chooser.setFiles(photo);
  await app.tapButton('Trace it for me');
  await app.tapButton('Next');
});

test('a traced photo becomes a PDF', async ({ app, context }) => {
  await app.tapButton('Export');

  const pdf = await sharePdf(app);

  expect(await readPdfPages(context, pdf)).toMatchObject([
    { text: expect.stringContaining('Start') },
  ]);
});

test('the outline of the maze lies on the subject of the photo background', async ({
  app,
  page,
}) => {
  await page.getByRole('tab', { name: 'Background' }).tap();

  await app.choose('Photo');

  const frame = await page.getByTestId('photo').boundingBox();
  const photoScale = frame.width / 1200;
  const center = { x: frame.x + 420 * photoScale, y: frame.y + frame.height / 2 };
  const { outline } = await readWallEdges(app);
  const corners = await app.toPagePoints('maze-walls', toCorners(outline));
  const radii = corners.map(({ x, y }) => Math.hypot(x - center.x, y - center.y) / photoScale);
  // One cell is 24 pixels of the photo.
  expect(Math.max(...radii.map(radius => Math.abs(radius - 300)))).toBeLessThan(24);
});
