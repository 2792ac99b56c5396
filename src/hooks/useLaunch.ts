import { useEffect, useState } from 'react';

import { launchApp } from '@store/thunks/launchThunks';

import { useBackgroundSave } from './library/useBackgroundSave';
import { useBundledFonts } from './useBundledFonts';
import { useAppDispatch } from './useStore';

/** Loads what the first frame depends on, and returns true once it can be drawn. */
export function useLaunch(): boolean {
  const dispatch = useAppDispatch();
  const areFontsLoaded = useBundledFonts();
  const [areRecordsRestored, setAreRecordsRestored] = useState(false);
  useBackgroundSave();

  useEffect(() => {
    if (!areRecordsRestored) void dispatch(launchApp()).then(() => setAreRecordsRestored(true));
  }, [areRecordsRestored, dispatch]);

  return areFontsLoaded && areRecordsRestored;
}
