import type { Locator, Page } from '@playwright/test';
import type { i18n } from 'i18next';

import type { Language } from '@config/languages';
import { createI18n, type TranslationKey } from '@i18n/createI18n';
import { MOTION_DURATION_MS } from '@styles/tokens';
import type { AppPage } from '@tests/e2e/support/AppPage';

const CONTROL_ROLES = ['radio', 'switch', 'tab', 'textbox'] as const;

/** Operates the app in any language: controls and texts are found by their translation key. */
export class SceneDriver {
  readonly page: Page;
  private readonly i18n: i18n;

  constructor(
    readonly app: AppPage,
    language: Language
  ) {
    this.page = app.page;
    this.i18n = createI18n(language);
  }

  translate(key: TranslationKey, values?: Record<string, unknown>): string {
    return this.i18n.t(key, { replace: values });
  }

  /** Of several controls with the same name, returns the one in the topmost overlay. */
  getControl(key: TranslationKey, values?: Record<string, unknown>): Locator {
    const name = this.translate(key, values);
    return CONTROL_ROLES.reduce(
      (locator, role) => locator.or(this.page.getByRole(role, { name, exact: true })),
      this.app.getButton(name)
    ).last();
  }

  /** Taps the controls in order. */
  async tap(...keys: TranslationKey[]): Promise<void> {
    for (const [index, key] of keys.entries()) {
      if (index > 0) await this.waitForAnimations();
      await this.getControl(key).tap();
    }
  }

  async tapText(text: string): Promise<void> {
    await this.page.getByText(text, { exact: true }).last().tap();
  }

  async waitForText(key: TranslationKey): Promise<void> {
    await this.page.getByText(this.translate(key)).last().waitFor();
  }

  async waitForAnimations(): Promise<void> {
    await this.page.waitForTimeout(2 * MOTION_DURATION_MS);
  }
}
