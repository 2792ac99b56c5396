import { REMOTE_FLAGS } from '@config/remoteFlags';
import { getExportAccess, type ExportAccess } from '@domain/export/exportAccess';
import { selectHasAdReward } from '@store/slices/adRewardSlice';
import { selectAdsRemoved } from '@store/slices/entitlementSlice';
import { selectExportLedger } from '@store/slices/exportLedgerSlice';
import type { RootState } from '@store/types';

export function selectExportAccess(state: RootState, day: string): ExportAccess {
  return getExportAccess({
    adsRemoved: selectAdsRemoved(state),
    hasAdReward: selectHasAdReward(state),
    ledger: selectExportLedger(state),
    day,
    flags: REMOTE_FLAGS,
  });
}
