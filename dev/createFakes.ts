import type { KeyValueStore } from '@services/keyValueStore/KeyValueStore';

import type { DevOptions } from './devOptions';
import { FakeAdGate } from './FakeAdGate';
import { FakeBilling } from './FakeBilling';

export type Fakes = { adGate: FakeAdGate; billing: FakeBilling };

const PURCHASE_KEY = 'dev/isPurchased';

/** Keeps the fake store account in `keyValueStore`, so that a relaunch is not taken for a refund. */
export async function createFakes(
  options: DevOptions,
  keyValueStore: KeyValueStore
): Promise<Fakes> {
  function savePurchase(isPurchased: boolean): Promise<void> {
    return keyValueStore.setItem(PURCHASE_KEY, String(isPurchased));
  }

  if (options.purchase) await savePurchase(options.purchase === 'owned');

  return {
    adGate: new FakeAdGate({
      outcome: options.ad,
      loadDelayMs: options.adLoadMs,
      playDurationMs: options.adPlayMs,
    }),
    billing: new FakeBilling({
      outcome: options.billing,
      delayMs: options.billingDelayMs,
      isPurchased: (await keyValueStore.getItem(PURCHASE_KEY)) === 'true',
      onPurchaseChange: savePurchase,
    }),
  };
}
