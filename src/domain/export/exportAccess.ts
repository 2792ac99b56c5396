import dayjs from 'dayjs';

import type { RemoteFlags } from '@config/remoteFlags';

import type { ExportLedger } from './records';

/** What pays for the next export. */
export type ExportAccess = 'purchased' | 'free' | 'rewarded' | 'adRequired';

type ExportAccessInput = {
  adsRemoved: boolean;
  /** An ad was completed and no export has been counted for it. */
  hasAdReward: boolean;
  ledger: ExportLedger;
  day: string;
  flags: RemoteFlags;
};

/** Returns the local date of `timestamp` in the format of `ExportLedger.day`. */
export function formatLedgerDay(timestamp: number): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

export function getExportAccess({
  adsRemoved,
  hasAdReward,
  ledger,
  day,
  flags,
}: ExportAccessInput): ExportAccess {
  if (adsRemoved) return 'purchased';
  const exportsToday = ledger.day === day ? ledger.exportsToday : 0;
  if (exportsToday < flags.freeExportsPerDay) return 'free';
  return hasAdReward ? 'rewarded' : 'adRequired';
}
