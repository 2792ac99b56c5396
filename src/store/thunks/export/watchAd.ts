import type { AdGate } from '@services/adGate/AdGate';

import type { ExportMonitor } from './types';

const AD_LOAD_TIMEOUT_MS = 8000;

export type AdResult = 'completed' | 'skipped' | 'failed' | 'timeout' | 'cancelled';

/**
 * Loads and plays one rewarded ad. The timeout and `signal` end only the loading: an ad that has
 * started plays to its outcome, so that watching it is rewarded.
 */
export function watchAd(adGate: AdGate, { signal, onPhase }: ExportMonitor): Promise<AdResult> {
  return new Promise(resolve => {
    const loadController = new AbortController();
    const timer = setTimeout(() => abortLoading('timeout'), AD_LOAD_TIMEOUT_MS);
    signal.addEventListener('abort', cancelLoading);

    function stopWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', cancelLoading);
    }

    // The promise settles here, so a later outcome of the gate is ignored.
    function abortLoading(result: AdResult): void {
      stopWaiting();
      resolve(result);
      loadController.abort();
    }

    function cancelLoading(): void {
      abortLoading('cancelled');
    }

    function onLoaded(): void {
      stopWaiting();
      if (!loadController.signal.aborted) onPhase({ status: 'playingAd' });
    }

    adGate
      .showRewarded({ onLoaded, signal: loadController.signal })
      .then(resolve, () => resolve('failed'))
      .finally(stopWaiting);
  });
}
