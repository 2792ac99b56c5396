import type { Haptics } from '@services/haptics/Haptics';
import { selectPreferences } from '@store/slices/preferencesSlice';

import { useServices } from './useServices';
import { useAppSelector } from './useStore';

const DISABLED_HAPTICS: Haptics = { playImpact: () => {}, playSuccess: () => {} };

/** Returns haptics that respect the vibration preference. */
export function useHaptics(): Haptics {
  const { haptics } = useServices();
  const isEnabled = useAppSelector(state => selectPreferences(state).hapticsEnabled);
  return isEnabled ? haptics : DISABLED_HAPTICS;
}
