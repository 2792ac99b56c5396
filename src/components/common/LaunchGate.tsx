import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useLaunch } from '@hooks/useLaunch';
import { useNativeTheme } from '@hooks/useNativeTheme';

type LaunchGateProps = { children: ReactNode };

/** Keeps the splash screen up until the first frame has the right theme, language and fonts. */
export function LaunchGate({ children }: LaunchGateProps): ReactNode {
  const isReady = useLaunch();
  useNativeTheme();

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady ? children : null;
}
