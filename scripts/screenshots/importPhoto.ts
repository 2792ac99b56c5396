import { CANVAS_SIZE } from '@config/limits';
import { getStarterShapePath } from '@domain/starterShapes/starterShapes';

import type { SceneDriver } from './SceneDriver';

/** From the empty Library to the Shape step, with a picture of a duck on a pale blue ground. */
export async function importPhoto(driver: SceneDriver): Promise<void> {
  const dataUrl = await driver.page.evaluate(
    ({ size, pathData }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
      const context = canvas.getContext('2d')!;
      context.fillStyle = '#BAE6FD';
      context.fillRect(0, 0, size, size);
      context.setTransform(0.8, 0, 0, 0.8, size / 10, size / 10);
      context.fillStyle = '#F59E0B';
      context.fill(new Path2D(pathData));
      return canvas.toDataURL('image/jpeg');
    },
    { size: CANVAS_SIZE, pathData: getStarterShapePath('duck') }
  );

  const chooser = driver.page.waitForEvent('filechooser');
  await driver.tap('library.tracePhoto');
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  await (await chooser).setFiles({ name: 'duck.jpg', mimeType: 'image/jpeg', buffer });
  await driver.app.getLayer('photo').waitFor();
}
