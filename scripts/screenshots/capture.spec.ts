import path from 'node:path';

import { resolveLanguage } from '@domain/preferences/resolveLanguage';
import { MOTION_DURATION_MS } from '@styles/tokens';
import { test } from '@tests/e2e/support/test';

import { playScene } from './playScene';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../test-results/screenshots');

for (const scene of SCENES) {
  test(scene.name, async ({ app, page }, { project }) => {
    const language = resolveLanguage('system', [project.use.locale ?? 'en']);

    await playScene(scene, app, language, async stateName => {
      const capture = (theme: string): Promise<Buffer> =>
        page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${project.name}-${theme}`, `${stateName}.png`),
        });

      await capture('light');
      await page.emulateMedia({ colorScheme: 'dark' });
      await page.waitForTimeout(2 * MOTION_DURATION_MS);
      await capture('dark');
      await page.emulateMedia({ colorScheme: 'light' });
    });
  });
}
