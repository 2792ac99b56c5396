import { test as base, expect } from '@playwright/test';

import { AppPage } from './AppPage';
import { Touchscreen } from './Touchscreen';

/** Provides `app`, and fails any test during which the page throws. */
export const test = base.extend<{ app: AppPage }>({
  app: async ({ page, context }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new AppPage(page, new Touchscreen(page, await context.newCDPSession(page))));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
