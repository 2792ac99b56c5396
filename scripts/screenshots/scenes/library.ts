import { buildProjectRecord } from '@tests/support/buildProjectRecord';

import type { Scene } from '../types';

export const LIBRARY_SCENES: Scene[] = [
  {
    name: 'library',
    buildRecords: samples => samples.map(buildProjectRecord),
    states: {
      grid: ({ page }) => page.getByTestId('project-thumbnail').nth(5).waitFor(),
      drawer: driver => driver.tap('library.drawer.open'),
      'new-maze': driver => driver.tap('library.drawer.library', 'library.newMaze'),
      menu: async driver => {
        await driver.tap('common.close');
        await driver.getControl('library.card.options', { name: 'Emma' }).tap();
      },
      rename: driver => driver.tap('library.menu.rename'),
      'rename-error': driver => driver.getControl('library.rename.label').fill(''),
      delete: async driver => {
        await driver.tap('common.cancel');
        await driver.getControl('library.card.options', { name: 'Emma' }).tap();
        await driver.tap('library.menu.delete');
      },
    },
  },
  {
    name: 'library-storage',
    buildRecords: ([sample]) => [
      buildProjectRecord(sample),
      ['project:damaged', '{'],
      ['project:newer', '{"schemaVersion":99}'],
    ],
    states: {
      unreadable: ({ page }) => page.getByTestId('project-thumbnail').waitFor(),
      'unreadable-dialog': driver =>
        driver.tapText(driver.translate('library.unreadable.damaged.caption')),
      'save-failed-editor': async driver => {
        await driver.tap('library.unreadable.keep');
        await driver.tapText('For Grandma');
        await driver.page.evaluate(() => {
          window.mazeletDev.keyValueStore.setItem = () => Promise.reject(new Error());
        });
        await driver.tap('editor.maze.regenerate');
        await driver.waitForText('library.failure.save.unknown');
      },
      'save-failed': driver => driver.tap('common.back'),
    },
  },
  {
    name: 'library-pending',
    projectListFault: 'pending',
    states: { loading: ({ page }) => page.getByRole('progressbar').waitFor() },
  },
  {
    name: 'library-rejected',
    projectListFault: 'rejected',
    states: {
      'load-failed': driver => driver.waitForText('library.loadFailed.title'),
      crash: async driver => {
        await driver.page.evaluate(() => {
          Object.defineProperty(window.mazeletDev.deviceInfo, 'appVersion', {
            get() {
              throw new Error('Settings fails to render.');
            },
          });
        });
        await driver.tap('library.drawer.open', 'settings.title');
        await driver.waitForText('common.crash.title');
      },
    },
  },
];
