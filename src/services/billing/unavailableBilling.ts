import type { Billing } from './Billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('Billing is unavailable because this build has no store adapter.');
}

/** The billing of a build without a store SDK: the store is always unreachable. */
export const unavailableBilling: Billing = {
  getPrice: rejectAsUnavailable,
  buyRemoveAds: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: rejectAsUnavailable,
};
