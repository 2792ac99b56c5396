import { useEffect, useRef, useState } from 'react';

import { useServices } from '@hooks/useServices';
import { useAppDispatch } from '@hooks/useStore';
import type { ExportFile } from '@services/sharing/Sharing';
import { runExport, type ExportRequest } from '@store/thunks/export/runExport';
import type {
  ExportAction,
  ExportFailure,
  ExportMonitor,
  ExportPhase,
} from '@store/thunks/export/types';

export type ExportState =
  | { status: 'idle' }
  | { status: 'running'; action: ExportAction; phase: ExportPhase }
  | { status: 'failed'; action: ExportAction; reason: ExportFailure }
  | { status: 'printed' }
  /** One file went straight to the share sheet, which does not report whether the user shared. */
  | { status: 'shared'; file: ExportFile; hasFailed: boolean }
  /** The user picks the file to share, or a directory to save to. */
  | { status: 'choosing'; files: ExportFile[] };

export type ExportFlow = {
  state: ExportState;
  /** Does nothing while an export is running. */
  startExport: (action: ExportAction) => void;
  /** Opens the share sheet again for a file that is already counted. */
  shareAgain: (file: ExportFile) => void;
  cancelExport: () => void;
  /** Does nothing while an export is running. */
  dismissResult: () => void;
};

const IDLE: ExportState = { status: 'idle' };

export function useExportFlow(createRequest: (action: ExportAction) => ExportRequest): ExportFlow {
  const { sharing } = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState(IDLE);
  // A ref, because both taps of a double tap can arrive before the next render.
  const runningController = useRef<AbortController | null>(null);

  useEffect(() => () => runningController.current?.abort(), []);

  async function runExclusively(
    action: ExportAction,
    task: (monitor: ExportMonitor) => Promise<ExportState>
  ): Promise<void> {
    if (runningController.current !== null) return;
    const controller = new AbortController();
    const { signal } = controller;
    runningController.current = controller;

    function onPhase(phase: ExportPhase): void {
      if (!signal.aborted) setState({ status: 'running', action, phase });
    }

    const nextState = await task({ signal, onPhase });
    if (signal.aborted) return;
    runningController.current = null;
    setState(nextState);
  }

  async function shareFile(file: ExportFile, { onPhase }: ExportMonitor): Promise<ExportState> {
    onPhase({ status: 'handingOff' });
    const hasFailed = await sharing.shareFile(file).then(
      () => false,
      () => true
    );
    return { status: 'shared', file, hasFailed };
  }

  async function exportFiles(action: ExportAction, monitor: ExportMonitor): Promise<ExportState> {
    const result = await dispatch(runExport(createRequest(action), monitor));
    if (result.status === 'cancelled') return IDLE;
    if (result.status !== 'written') return result;

    const { files } = result;
    const hasChoice = files.length > 1 || sharing.saveToDirectory !== null;
    return hasChoice ? { status: 'choosing', files } : shareFile(files[0], monitor);
  }

  return {
    state,
    startExport: action => void runExclusively(action, monitor => exportFiles(action, monitor)),
    shareAgain: file => void runExclusively('share', monitor => shareFile(file, monitor)),
    cancelExport() {
      runningController.current?.abort();
      runningController.current = null;
      setState(IDLE);
    },
    dismissResult() {
      if (runningController.current === null) setState(IDLE);
    },
  };
}
