import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { formatLedgerDay, type ExportAccess } from '@domain/export/exportAccess';
import { useAppSelector } from '@hooks/useStore';
import { selectExportAccess } from '@store/selectors/selectExportAccess';

/** Returns what pays for the next export, and follows the local date past midnight. */
export function useExportAccess(): ExportAccess {
  const [timestamp, setTimestamp] = useState(Date.now);

  useEffect(() => {
    function readClock(): void {
      setTimestamp(Date.now());
    }

    const midnight = dayjs(timestamp).add(1, 'day').startOf('day');
    const timer = setTimeout(readClock, midnight.diff(Date.now()));
    // Timers do not run in the background, where the clock and the time zone can also change.
    const subscription = AppState.addEventListener('change', readClock);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [timestamp]);

  return useAppSelector(state => selectExportAccess(state, formatLedgerDay(timestamp)));
}
