import path from 'node:path';

import { resolveLanguage } from '@domain/preferences/resolveLanguage';
import { test } from '@tests/e2e/support/test';

import { playScene } from './playScene';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../test-results/screenshots');

for (const scene of SCENES) {
  test(scene.name, async ({ app, page }, { project }) => {
    const language = resolveLanguage('system', [project.use.locale ?? 'en']);

    await playScene(scene, app, language, async stateName => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.screenshot({
          animations: 'disabled',
          path: path.join(OUTPUT_DIRECTORY, `${project.name}-${colorScheme}`, `${stateName}.png`),
        });
      }
    });
  });
}
