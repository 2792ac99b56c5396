import type { AdGate } from './AdGate';

/** The ad gate of a build without an ad SDK: no ad ever loads. */
export const unavailableAdGate: AdGate = {
  showRewarded: async () => 'failed',
};
