import type { ExportFile } from '@services/sharing/Sharing';

export type ExportAction = 'print' | 'share';

export type GateFailure = 'offline' | 'adSkipped' | 'adFailed' | 'adTimeout';
export type ExportFailure = GateFailure | 'writeFailed' | 'printFailed';

/** A step of a running export. */
export type ExportPhase =
  | { status: 'loadingAd' }
  | { status: 'playingAd' }
  | { status: 'drawing'; pageNumber: number; pageCount: number }
  | { status: 'writing' }
  /** The print dialog or the share sheet is open. */
  | { status: 'handingOff' };

export type ExportResult =
  | { status: 'cancelled' }
  | { status: 'failed'; action: ExportAction; reason: ExportFailure }
  | { status: 'printed' }
  /** The export is counted, and its files can be shared and saved any number of times. */
  | { status: 'written'; files: ExportFile[] };

export type ExportMonitor = {
  /** Aborted when the user cancels or leaves the sheet. */
  signal: AbortSignal;
  onPhase: (phase: ExportPhase) => void;
};
