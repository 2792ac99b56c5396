import { adRewardEarned } from '@store/slices/adRewardSlice';
import type { AppThunk } from '@store/types';

import type { ExportMonitor, GateFailure } from './types';
import { watchAd, type AdResult } from './watchAd';

type RewardResult = 'earned' | 'cancelled' | GateFailure;

const REWARD_RESULTS: Record<AdResult, RewardResult> = {
  completed: 'earned',
  cancelled: 'cancelled',
  skipped: 'adSkipped',
  failed: 'adFailed',
  timeout: 'adTimeout',
};

/** Shows an ad unless the device is offline, and stores the reward of a completed one. */
export function earnAdReward(monitor: ExportMonitor): AppThunk<Promise<RewardResult>> {
  return async (dispatch, _getState, { services }) => {
    monitor.onPhase({ status: 'loadingAd' });
    // When the network state is unreadable, the ad request decides.
    const isOffline = await services.network.isOffline().catch(() => false);
    if (monitor.signal.aborted) return 'cancelled';
    if (isOffline) return 'offline';

    const adResult = await watchAd(services.adGate, monitor);
    if (adResult === 'completed') dispatch(adRewardEarned());
    return REWARD_RESULTS[adResult];
  };
}
