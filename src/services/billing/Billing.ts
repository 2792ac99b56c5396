import type { Entitlement } from '@domain/export/records';

/** The app store's billing. Every method rejects when the store is unreachable or reports an error. */
export interface Billing {
  /** Resolves to the localized price of the ad removal, such as "$2.99". */
  getPrice(): Promise<string>;
  /** Resolves with `adsRemoved: false` when the user cancels the purchase. */
  buyRemoveAds(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
