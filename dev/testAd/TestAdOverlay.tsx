import { useSyncExternalStore, type ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import type { FakeAdGate } from '@dev/FakeAdGate';
import { createAppTheme } from '@styles/theme';

import { TestAd } from './TestAd';

type TestAdOverlayProps = { adGate: FakeAdGate };

const theme = createAppTheme(true, false);

/** Covers the app while `adGate` plays an interactive ad. */
export function TestAdOverlay({ adGate }: TestAdOverlayProps): ReactElement | null {
  const isPlaying = useSyncExternalStore(adGate.subscribe, adGate.isInteractiveAdPlaying);
  if (!isPlaying) return null;

  const ad = (
    <SafeAreaProvider>
      <ThemeProvider theme={theme}>
        <TestAd onClose={outcome => adGate.closeAd(outcome)} />
      </ThemeProvider>
    </SafeAreaProvider>
  );

  // iOS cannot present a Modal from the root view controller while that presents a modal screen.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{ad}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => adGate.closeAd('skipped')}
    >
      {ad}
    </Modal>
  );
}
