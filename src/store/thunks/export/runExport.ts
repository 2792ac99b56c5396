import { formatLedgerDay } from '@domain/export/exportAccess';
import type { ExportFile } from '@services/sharing/Sharing';
import { selectExportAccess } from '@store/selectors/selectExportAccess';
import { adRewardSpent } from '@store/slices/adRewardSlice';
import { exportCounted } from '@store/slices/exportLedgerSlice';
import type { AppThunk } from '@store/types';

import { earnAdReward } from './earnAdReward';
import type { ExportAction, ExportFailure, ExportMonitor, ExportResult } from './types';

export type ExportRequest = {
  action: ExportAction;
  isLandscape: boolean;
  /** Writes one PDF for `print`. It may reject once the monitor's signal is aborted. */
  writeFiles: (monitor: ExportMonitor) => Promise<ExportFile[]>;
};

const CANCELLED: ExportResult = { status: 'cancelled' };

function countExport(day: string): AppThunk {
  return (dispatch, getState) => {
    if (selectExportAccess(getState(), day) === 'rewarded') dispatch(adRewardSpent());
    dispatch(exportCounted({ day }));
  };
}

/** Passes the gate, writes the files and counts the export. It never rejects. */
export function runExport(
  { action, isLandscape, writeFiles }: ExportRequest,
  monitor: ExportMonitor
): AppThunk<Promise<ExportResult>> {
  function createFailure(reason: ExportFailure): ExportResult {
    return { status: 'failed', action, reason };
  }

  return async (dispatch, getState, { services }) => {
    const { signal, onPhase } = monitor;
    const day = formatLedgerDay(Date.now());

    if (selectExportAccess(getState(), day) === 'adRequired') {
      const rewardResult = await dispatch(earnAdReward(monitor));
      if (rewardResult === 'cancelled' || signal.aborted) return CANCELLED;
      if (rewardResult !== 'earned') return createFailure(rewardResult);
    }

    onPhase({ status: 'writing' });
    const files = await writeFiles(monitor).catch(() => null);
    if (signal.aborted) return CANCELLED;
    if (files === null) return createFailure('writeFailed');

    if (action === 'share') {
      dispatch(countExport(day));
      return { status: 'written', files };
    }

    onPhase({ status: 'handingOff' });
    const printOutcome = await services.printer
      .printPdf(files[0].name, isLandscape)
      .catch(() => null);
    if (printOutcome === null) return createFailure('printFailed');
    if (printOutcome === 'cancelled') return CANCELLED;
    dispatch(countExport(day));
    return { status: 'printed' };
  };
}
