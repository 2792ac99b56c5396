export type ExportLedger = {
  /** The local date, as YYYY-MM-DD, that `exportsToday` counts. */
  day: string;
  exportsToday: number;
};

export type Entitlement = {
  adsRemoved: boolean;
  transactionId: string | null;
  /** ISO 8601 timestamp of the last store check. */
  verifiedAt: string | null;
};
