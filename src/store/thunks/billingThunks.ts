import { entitlementVerified } from '@store/slices/entitlementSlice';
import { noticeShown } from '@store/slices/noticeSlice';
import type { AppThunk } from '@store/types';

/** Takes the entitlement from the store, so that a refund clears it. */
export function verifyEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const storedEntitlement = getState().entitlement;
    try {
      const entitlement = await services.billing.currentEntitlement();
      // A purchase or a restore that finished meanwhile is newer than this answer.
      if (getState().entitlement === storedEntitlement) dispatch(entitlementVerified(entitlement));
    } catch {
      // The store is unreachable, so the stored entitlement stays in force.
    }
  };
}

export function buyAdRemoval(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const entitlement = await services.billing.buyRemoveAds();
      const isCancelled = !entitlement.adsRemoved;
      if (isCancelled) return;
      dispatch(entitlementVerified(entitlement));
      dispatch(noticeShown({ key: 'settings.ads.bought' }));
    } catch {
      dispatch(noticeShown({ key: 'settings.ads.buyFailed' }));
    }
  };
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const entitlement = await services.billing.restore();
      const result = entitlement.adsRemoved ? 'restored' : 'nothingToRestore';
      dispatch(entitlementVerified(entitlement));
      dispatch(noticeShown({ key: `settings.ads.${result}` }));
    } catch {
      dispatch(noticeShown({ key: 'settings.ads.restoreFailed' }));
    }
  };
}
