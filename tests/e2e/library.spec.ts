import { buildProject } from '@tests/support/buildProject';
import { buildProjectRecord } from '@tests/support/buildProjectRecord';
import { HEART_POINTS } from '@tests/support/shapes';

import type { AppPage } from './support/AppPage';
import {
  addExifRotation,
  createPhotoFile,
  listStoredPhotoNames,
  readStoredPhoto,
} from './support/photoFiles';
import { expect, test } from './support/test';

async function openPicker(app: AppPage) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tapButton('Trace a photo');
  return chooser;
}

async function importPhoto(app: AppPage, file) {
  await (await openPicker(app)).setFiles(file);
  await app.getLayer('photo').waitFor();
}

async function chooseMenuItem(app: AppPage, projectName: string, itemName: string) {
  await app.tapButton(`Options for ${projectName}`);
  await app.tapButton(itemName);
  await app.getButton('Duplicate').waitFor({ state: 'detached' });
}

async function deleteProject(app: AppPage, name: string) {
  await chooseMenuItem(app, name, 'Delete');
  await app.tapButton('Delete');
  await app.page.getByText(name, { exact: true }).waitFor({ state: 'detached' });
}

function readProjectRecords(app: AppPage) {
  return app.page.evaluate(async () => {
    const { keyValueStore } = window.mazeletDev;
    const keys = (await keyValueStore.getAllKeys()).filter(key => key.startsWith('project:'));
    return Promise.all(keys.map(async key => JSON.parse(await keyValueStore.getItem(key))));
  });
}

function listDocumentNames(app: AppPage) {
  return app.page.evaluate(() => window.mazeletDev.documentFiles.listNames());
}

test.beforeEach(({ app }) => app.launch());

test('acceptance check 1: a fresh install shows the empty Library and both start buttons', async ({
  app,
  page,
}) => {
  await expect(page.getByText('No mazes yet')).toBeVisible();
  await expect(app.getButton('Draw a shape')).toBeVisible();
  await expect(app.getButton('Trace a photo')).toBeVisible();
});

test('acceptance check 12: deleting a photo project removes it and its photo copy', async ({
  app,
  page,
}) => {
  await importPhoto(app, await createPhotoFile(page, 400, 300));
  await app.draw(HEART_POINTS);
  await app.tapButton('Back');
  await expect.poll(() => listDocumentNames(app)).toHaveLength(2);

  await deleteProject(app, 'Maze 1');

  await expect(page.getByText('No mazes yet')).toBeVisible();
  await expect.poll(() => listDocumentNames(app)).toEqual([]);
  expect(await readProjectRecords(app)).toEqual([]);
});

test('a reload restores the identical maze', async ({ app, page }) => {
  await app.createHeartMaze();
  await app.tapButton('Regenerate');
  await app.choose('Hard');
  await expect
    .poll(() => readProjectRecords(app))
    .toMatchObject([{ settings: { difficulty: 'hard' } }]);
  const expectedWalls = await app.readPathData('maze-walls');

  await app.launch();
  await page.getByText('Maze 1').tap();

  await expect.poll(() => app.readPathData('maze-walls')).toEqual(expectedWalls);
});

test('a duplicate keeps its photo when the original is deleted', async ({ app, page }) => {
  await importPhoto(app, await createPhotoFile(page, 400, 300));
  await app.tapButton('Back');
  await chooseMenuItem(app, 'Maze 1', 'Duplicate');

  await deleteProject(app, 'Maze 1');
  await app.launch();
  await page.getByText('Maze 1 (copy)').tap();

  await expect(app.getLayer('photo').locator('img')).toHaveJSProperty('naturalWidth', 400);
});

test('a long press opens the menu of a card', async ({ app, page }) => {
  await app.launchWithRecords([buildProjectRecord(buildProject())]);
  const { x, y } = await page.getByTestId('project-thumbnail').boundingBox();

  await app.touch.slide([{ x: x + 40, y: y + 40 }]);
  await app.getButton('Rename').waitFor();
  await app.touch.lift();

  await expect(app.getButton('Rename')).toBeVisible();
});

test('a card shows a thumbnail file that decodes as an image', async ({ app, page }) => {
  await app.launchWithRecords([buildProjectRecord(buildProject())]);

  const image = page.getByTestId('project-thumbnail').locator('img');

  await expect(image).toHaveJSProperty('naturalWidth', 540);
});

test.describe('the photo picker', () => {
  test('leaves no project when it is cancelled', async ({ app }) => {
    const chooser = await openPicker(app);

    await chooser.element().dispatchEvent('cancel');

    await expect(app.getButton('Trace a photo')).toBeEnabled();
    expect(await readProjectRecords(app)).toEqual([]);
  });

  test('reports an unreadable image and leaves no project', async ({ app, page }) => {
    const file = { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };

    await (await openPicker(app)).setFiles(file);

    await expect(page.getByText(/^That photo couldn’t be opened/)).toBeVisible();
    expect(await readProjectRecords(app)).toEqual([]);
    expect(await listStoredPhotoNames(page)).toEqual([]);
  });

  test('stores an EXIF-rotated photo upright and without EXIF', async ({ app, page }) => {
    await importPhoto(app, addExifRotation(await createPhotoFile(page, 400, 200)));

    const { width, height, topRightPixel, bytes } = await readStoredPhoto(page);

    expect({ width, height }).toEqual({ width: 200, height: 400 });
    expect(topRightPixel[0]).toBeGreaterThan(240);
    expect(bytes.includes('Exif')).toBe(false);
  });

  test('keeps the transparency of a PNG', async ({ app, page }) => {
    await importPhoto(app, await createPhotoFile(page, 300, 300, 'png'));

    expect((await readStoredPhoto(page)).topRightPixel).toEqual([0, 0, 0, 0]);
  });

  test('downsizes a panorama and keeps its aspect ratio', async ({ app, page }) => {
    await importPhoto(app, await createPhotoFile(page, 8000, 1000));

    expect(await readStoredPhoto(page)).toMatchObject({ width: 1600, height: 200 });
  });
});
