import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createI18n } from '@i18n/createI18n';

export const BOTTOM_INSET = 20;

/** Jest runs as iOS, where Paper's Modal has these two layers. */
export const OUTER_LAYER = 'modal-surface-outer-layer';
export const INNER_LAYER = 'modal-surface';

/** Renders `overlay` in the window of a 13-inch iPad. */
export function renderOverlay(overlay: ReactElement) {
  Dimensions.set({ window: { width: 1032, height: 1376, scale: 2, fontScale: 1 } });
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: BOTTOM_INSET, left: 0 }}>
      <I18nextProvider i18n={createI18n('en')}>
        <PaperProvider>{overlay}</PaperProvider>
      </I18nextProvider>
    </SafeAreaInsetsContext>
  );
}
