import type { AdGate, AdOutcome, RewardedAdRequest } from '@services/adGate/AdGate';

import { sleep } from './sleep';

/** `interactive` plays until `closeAd` is called. `timeout` never loads. */
export const FAKE_AD_OUTCOMES = [
  'interactive',
  'completed',
  'skipped',
  'failed',
  'timeout',
] as const;

export type FakeAdOutcome = (typeof FAKE_AD_OUTCOMES)[number];

type FakeAdGateOptions = Partial<Pick<FakeAdGate, 'outcome' | 'loadDelayMs' | 'playDurationMs'>>;

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => signal.addEventListener('abort', () => resolve()));
}

/** A rewarded ad whose outcome and timing are public fields. */
export class FakeAdGate implements AdGate {
  outcome: FakeAdOutcome;
  loadDelayMs: number;
  /** Time from loading to a `completed` or `skipped` outcome. */
  playDurationMs: number;
  callCount = 0;

  private resolveInteractiveAd: ((outcome: AdOutcome) => void) | null = null;
  private readonly listeners = new Set<() => void>();

  constructor({
    outcome = 'interactive',
    loadDelayMs = 0,
    playDurationMs = 0,
  }: FakeAdGateOptions = {}) {
    this.outcome = outcome;
    this.loadDelayMs = loadDelayMs;
    this.playDurationMs = playDurationMs;
  }

  async showRewarded({ onLoaded, signal }: RewardedAdRequest): Promise<AdOutcome> {
    this.callCount += 1;
    const { outcome } = this;
    if (outcome === 'timeout') {
      await waitForAbort(signal);
      return 'failed';
    }

    await sleep(this.loadDelayMs);
    if (outcome === 'failed' || signal.aborted) return 'failed';
    onLoaded();

    if (outcome === 'interactive') return new Promise(resolve => this.setInteractiveAd(resolve));
    await sleep(this.playDurationMs);
    return outcome;
  }

  /** Ends the interactive ad that is playing. */
  closeAd(outcome: AdOutcome): void {
    this.resolveInteractiveAd?.(outcome);
    this.setInteractiveAd(null);
  }

  isInteractiveAdPlaying = (): boolean => this.resolveInteractiveAd !== null;

  /** Calls `listener` when an interactive ad starts or ends. Returns the unsubscribe function. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private setInteractiveAd(resolve: ((outcome: AdOutcome) => void) | null): void {
    this.resolveInteractiveAd = resolve;
    this.listeners.forEach(listener => listener());
  }
}
