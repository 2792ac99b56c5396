import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { sleep } from '@dev/sleep';
import type { RewardedAdRequest } from '@services/adGate/AdGate';
import { createAppStore } from '@store/createAppStore';
import { entitlementVerified } from '@store/slices/entitlementSlice';
import { exportCounted, selectExportLedger } from '@store/slices/exportLedgerSlice';
import { runExport } from '@store/thunks/export/runExport';
import type { ExportAction } from '@store/thunks/export/types';

const TODAY = '2027-01-10';
const FILES = [{ name: 'Heart.pdf', mimeType: 'application/pdf' as const }];
const WRITTEN = { status: 'written', files: FILES };
const CANCELLED = { status: 'cancelled' };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));
afterEach(() => jest.useRealTimers());

function createExporter({ isFreeExportUsed }: { isFreeExportUsed: boolean }) {
  const services = createMemoryServices();
  const store = createAppStore(services);
  const writeFiles = jest.fn(async () => FILES);
  if (isFreeExportUsed) store.dispatch(exportCounted({ day: TODAY }));

  async function exportFile(action: ExportAction = 'share', abortAfterMs?: number) {
    const controller = new AbortController();
    if (abortAfterMs !== undefined) setTimeout(() => controller.abort(), abortAfterMs);
    const monitor = { signal: controller.signal, onPhase: jest.fn() };
    const result = store.dispatch(runExport({ action, isLandscape: false, writeFiles }, monitor));
    await jest.runAllTimersAsync();
    return result;
  }

  const getLedger = () => selectExportLedger(store.getState());
  return { ...services, store, writeFiles, exportFile, getLedger };
}

describe('the first export of the day', () => {
  const setUp = () => createExporter({ isFreeExportUsed: false });

  it('shows no ad', async () => {
    const { adGate, exportFile } = setUp();

    expect(await exportFile()).toEqual(WRITTEN);
    expect(adGate.callCount).toBe(0);
  });

  it('works offline', async () => {
    const { network, exportFile } = setUp();
    network.isConnected = false;

    expect(await exportFile()).toEqual(WRITTEN);
  });

  it.each(['share', 'print'] as const)('is counted after %s', async action => {
    const { exportFile, getLedger } = setUp();

    await exportFile(action);

    expect(getLedger()).toEqual({ day: TODAY, exportsToday: 1 });
  });

  it('is not counted when the write fails', async () => {
    const { writeFiles, exportFile, getLedger } = setUp();
    writeFiles.mockRejectedValue(new Error('ENOSPC'));

    expect(await exportFile()).toMatchObject({ reason: 'writeFailed' });
    expect(getLedger().exportsToday).toBe(0);
  });

  it('is not counted when the print dialog is cancelled', async () => {
    const { printer, exportFile, getLedger } = setUp();
    printer.printOutcome = 'cancelled';

    expect(await exportFile('print')).toEqual(CANCELLED);
    expect(getLedger().exportsToday).toBe(0);
  });

  it('is not counted when the print dialog fails', async () => {
    const { printer, exportFile, getLedger } = setUp();
    jest.spyOn(printer, 'printPdf').mockRejectedValue(new Error('No print service'));

    expect(await exportFile('print')).toMatchObject({ reason: 'printFailed' });
    expect(getLedger().exportsToday).toBe(0);
  });

  it('is not counted when it is aborted during the write', async () => {
    const { writeFiles, exportFile, getLedger } = setUp();
    writeFiles.mockImplementation(() => sleep(2000).then(() => FILES));

    expect(await exportFile('share', 1000)).toEqual(CANCELLED);
    expect(getLedger().exportsToday).toBe(0);
  });

  it('is counted at a hand-off that follows an abort', async () => {
    const { printer, exportFile, getLedger } = setUp();
    jest.spyOn(printer, 'printPdf').mockImplementation(() => sleep(2000).then(() => 'handedOff'));

    await exportFile('print', 1000);

    expect(getLedger().exportsToday).toBe(1);
  });

  it('is counted for the day on which it started', async () => {
    const { writeFiles, exportFile, getLedger } = setUp();
    writeFiles.mockImplementation(() => sleep(2000).then(() => FILES));
    jest.setSystemTime(new Date(2027, 0, 10, 23, 59, 59));

    await exportFile();

    expect(getLedger().day).toBe(TODAY);
  });
});

describe('a later export', () => {
  const setUp = () => createExporter({ isFreeExportUsed: true });

  it('needs one ad each', async () => {
    const { adGate, exportFile } = setUp();

    expect([await exportFile(), await exportFile()]).toEqual([WRITTEN, WRITTEN]);
    expect(adGate.callCount).toBe(2);
  });

  it.each([
    ['skipped', 'adSkipped'],
    ['failed', 'adFailed'],
    ['timeout', 'adTimeout'],
  ] as const)('does not run when the ad outcome is %s', async (outcome, reason) => {
    const { adGate, writeFiles, exportFile, getLedger } = setUp();
    adGate.outcome = outcome;

    expect(await exportFile()).toEqual({ status: 'failed', action: 'share', reason });
    expect(writeFiles).not.toHaveBeenCalled();
    expect(getLedger().exportsToday).toBe(1);
  });

  it('treats a rejection by the gate as a failed ad', async () => {
    const { adGate, exportFile } = setUp();
    jest.spyOn(adGate, 'showRewarded').mockRejectedValue(new Error('No fill'));

    expect(await exportFile()).toMatchObject({ reason: 'adFailed' });
  });

  it('does not call the gate offline', async () => {
    const { adGate, network, exportFile } = setUp();
    network.isConnected = false;

    expect(await exportFile()).toMatchObject({ reason: 'offline' });
    expect(adGate.callCount).toBe(0);
  });

  it('tries the ad when the network state is unreadable', async () => {
    const { network, exportFile } = setUp();
    jest.spyOn(network, 'isOffline').mockRejectedValue(new Error('Unavailable'));

    expect(await exportFile()).toEqual(WRITTEN);
  });

  it('runs after a 30 s ad that loaded in time', async () => {
    const { adGate, exportFile } = setUp();
    Object.assign(adGate, { loadDelayMs: 7999, playDurationMs: 30_000 });

    expect(await exportFile()).toEqual(WRITTEN);
  });

  it('aborts an ad that has not loaded after 8 s', async () => {
    const { adGate, exportFile } = setUp();
    const showRewarded = jest.spyOn(adGate, 'showRewarded');
    adGate.loadDelayMs = 8001;

    expect(await exportFile()).toMatchObject({ reason: 'adTimeout' });
    expect(showRewarded.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('ignores an ad result after the timeout', async () => {
    const { adGate, writeFiles, exportFile } = setUp();
    jest.spyOn(adGate, 'showRewarded').mockImplementation(async (request: RewardedAdRequest) => {
      await sleep(9000);
      request.onLoaded();
      return 'completed';
    });

    await exportFile();

    expect(await exportFile()).toMatchObject({ reason: 'adTimeout' });
    expect(writeFiles).not.toHaveBeenCalled();
  });

  it('keeps a completed ad when the write fails', async () => {
    const { adGate, writeFiles, exportFile } = setUp();
    writeFiles.mockRejectedValueOnce(new Error('ENOSPC'));
    await exportFile();

    expect(await exportFile()).toEqual(WRITTEN);
    expect(adGate.callCount).toBe(1);
  });

  it('keeps a completed ad when the print dialog is cancelled', async () => {
    const { adGate, printer, exportFile } = setUp();
    printer.printOutcome = 'cancelled';
    await exportFile('print');

    expect(await exportFile()).toEqual(WRITTEN);
    expect(adGate.callCount).toBe(1);
  });

  it('keeps an ad that completes after an abort', async () => {
    const { adGate, exportFile } = setUp();
    adGate.playDurationMs = 30_000;

    expect([await exportFile('share', 1000), await exportFile()]).toEqual([CANCELLED, WRITTEN]);
    expect(adGate.callCount).toBe(1);
  });

  it('stops a loading ad on an abort', async () => {
    const { adGate, exportFile } = setUp();
    Object.assign(adGate, { outcome: 'interactive', loadDelayMs: 2000 });

    expect(await exportFile('share', 1000)).toEqual(CANCELLED);
    expect(adGate.isInteractiveAdPlaying()).toBe(false);
  });

  it('needs no ad for a buyer who is offline', async () => {
    const { adGate, network, store, exportFile } = setUp();
    store.dispatch(entitlementVerified({ adsRemoved: true, transactionId: '1', verifiedAt: null }));
    network.isConnected = false;

    expect(await exportFile()).toEqual(WRITTEN);
    expect(adGate.callCount).toBe(0);
  });
});
