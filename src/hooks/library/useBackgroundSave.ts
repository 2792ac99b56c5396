import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@hooks/useStore';
import { saveAllProjects } from '@store/thunks/autosaveThunks';

/** Saves at once when the app leaves the foreground, where the system may end it without notice. */
export function useBackgroundSave(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') void dispatch(saveAllProjects());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
