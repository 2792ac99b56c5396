import type { TranslationKey } from '@i18n/createI18n';

import type { SceneDriver } from '../SceneDriver';
import type { Scene } from '../types';

async function openChoices(driver: SceneDriver, rowKey: TranslationKey): Promise<void> {
  await driver.tapText(driver.translate(rowKey));
}

async function switchChoices(driver: SceneDriver, rowKey: TranslationKey): Promise<void> {
  await driver.tap('common.cancel');
  await driver.waitForAnimations();
  await openChoices(driver, rowKey);
}

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    states: {
      offer: driver => driver.tap('library.drawer.open', 'settings.title'),
      paper: driver => openChoices(driver, 'settings.defaultPaper'),
      language: driver => switchChoices(driver, 'settings.language'),
      theme: driver => switchChoices(driver, 'settings.theme'),
      'nothing-to-restore': async driver => {
        await driver.tap('common.cancel', 'settings.ads.restore');
        await driver.waitForText('settings.ads.nothingToRestore');
      },
      bought: async driver => {
        await driver.page.getByRole('button', { name: /\$/ }).tap();
        await driver.waitForText('settings.ads.bought');
      },
    },
  },
  {
    name: 'settings-store',
    query: '?billing=offline',
    states: {
      unavailable: async driver => {
        await driver.tap('library.drawer.open', 'settings.title');
        await driver.waitForText('settings.ads.unavailable');
      },
      'loading-price': async driver => {
        await driver.page.evaluate(() => {
          window.mazeletDev.billing.getPrice = () => new Promise(() => {});
        });
        await driver.tap('common.retry');
      },
    },
  },
];
