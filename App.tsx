import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashPanel } from '@components/common/CrashPanel';
import { LaunchGate } from '@components/common/LaunchGate';
import { NoticeSnackbar } from '@components/common/NoticeSnackbar';
import { PreferencesProvider } from '@components/common/PreferencesProvider';
import { ServicesContext } from '@hooks/useServices';
import { RootStack } from '@navigation/RootStack';
import type { Services } from '@services/types';
import { createAppStore } from '@store/createAppStore';

void preventAutoHideAsync();

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactElement {
  const [store] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <LaunchGate>
              <PreferencesProvider>
                <ErrorBoundary FallbackComponent={CrashPanel}>
                  <RootStack />
                </ErrorBoundary>
                <NoticeSnackbar />
              </PreferencesProvider>
            </LaunchGate>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
