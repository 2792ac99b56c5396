export type AdOutcome = 'completed' | 'skipped' | 'failed';

export type RewardedAdRequest = {
  /** Called once when the ad has loaded, before it plays. */
  onLoaded: () => void;
  /** Aborted when the caller stops waiting. An ad that loads afterwards must not play. */
  signal: AbortSignal;
};

export interface AdGate {
  showRewarded(request: RewardedAdRequest): Promise<AdOutcome>;
}
