import type { Page } from '@playwright/test';

import type { Language } from '@config/languages';
import { nodeFontSource } from '@dev/memory/nodeFontSource';
import { buildSampleProjects } from '@dev/samples/buildSampleProjects';
import { parseFont } from '@domain/lettering/parseFont';
import type { AppPage } from '@tests/e2e/support/AppPage';

import { SceneDriver } from './SceneDriver';
import type { Scene } from './types';

/** Prepares storage at the moment the services are created, before the app reads it. */
async function prepareStorage(page: Page, scene: Scene): Promise<void> {
  const samples = buildSampleProjects(parseFont(await nodeFontSource.readBuffer('name')));

  await page.addInitScript(
    ({ records, fault }) => {
      Object.defineProperty(window, 'mazeletDev', {
        configurable: true,
        set(services: Window['mazeletDev']) {
          Object.defineProperty(window, 'mazeletDev', { value: services });
          const { keyValueStore } = services;
          for (const [key, value] of records) void keyValueStore.setItem(key, value);
          if (fault === 'pending') keyValueStore.getAllKeys = () => new Promise(() => {});
          if (fault === 'rejected') keyValueStore.getAllKeys = () => Promise.reject(new Error());
        },
      });
    },
    { records: scene.buildRecords?.(samples) ?? [], fault: scene.projectListFault }
  );
}

/** Launches the app and calls `onState` in each state of `scene`. */
export async function playScene(
  scene: Scene,
  app: AppPage,
  language: Language,
  onState: (stateName: string) => Promise<void>
): Promise<void> {
  const driver = new SceneDriver(app, language);
  await prepareStorage(app.page, scene);
  await app.launch(scene.query);
  await driver.getControl('library.drawer.open').waitFor();

  for (const [name, enterState] of Object.entries(scene.states)) {
    await enterState(driver);
    await driver.waitForAnimations();
    await onState(`${scene.name}-${name}`);
  }
}
