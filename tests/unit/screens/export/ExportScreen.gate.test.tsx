import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBilling } from '@dev/FakeBilling';
import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { buildProject } from '@tests/support/buildProject';
import { pressButton } from '@tests/support/renderApp';

import {
  AD_STATUS,
  closeSheet,
  FREE_STATUS,
  openSheet,
  printMaze,
  renderSheet,
} from './renderSheet';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 23) }));
afterEach(() => jest.useRealTimers());

async function renderAfterFreeExport() {
  const services = await renderSheet();
  await printMaze();
  return services;
}

it('offers the free export', async () => {
  await renderSheet();

  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
});

it('announces the ad after the free export', async () => {
  await renderAfterFreeExport();

  expect(screen.getByText(AD_STATUS)).toBeOnTheScreen();
});

it('shows a buyer no status', async () => {
  const billing = new FakeBilling({ isPurchased: true });

  await renderSheet(buildProject(), createMemoryServices({ billing }));

  await waitFor(() => expect(screen.queryByText(FREE_STATUS)).toBeNull());
  expect(screen.queryByText(AD_STATUS)).toBeNull();
});

it('offers a new free export when midnight passes with the sheet open', async () => {
  const { adGate } = await renderAfterFreeExport();

  await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));

  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  await printMaze();
  expect(adGate.callCount).toBe(0);
});

it('exports once for a double tap', async () => {
  const { printer } = await renderSheet();
  const printButton = screen.getByRole('button', { name: 'Print' });

  await act(async () => {
    fireEvent.press(printButton);
    fireEvent.press(printButton);
  });
  await screen.findByText('Sent to print.');

  expect(printer.pdfRequests).toHaveLength(1);
});

it.each([
  ['skipped', 'The ad was skipped, so nothing was exported.'],
  ['failed', 'The ad couldn’t be shown, so nothing was exported.'],
  ['timeout', 'The ad took too long to load, so nothing was exported.'],
] as const)('explains the ad outcome %s', async (outcome, message) => {
  const { adGate } = await renderAfterFreeExport();
  adGate.outcome = outcome;

  await pressButton('Print');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('says that an ad is needed offline', async () => {
  const { network } = await renderAfterFreeExport();
  network.isConnected = false;

  await pressButton('Print');

  expect(await screen.findByText("An ad is needed and you're offline")).toBeOnTheScreen();
});

it('shows another ad on Retry and then runs the same action', async () => {
  const { adGate, sharing } = await renderAfterFreeExport();
  adGate.outcome = 'skipped';
  await pressButton('Share / Save');
  await screen.findByText(/skipped/);
  adGate.outcome = 'completed';

  await pressButton('Retry');
  await screen.findByText('Your file is ready.');

  expect(adGate.callCount).toBe(2);
  expect(sharing.sharedFiles).toHaveLength(1);
});

it('retries a write that fails after a completed ad without another ad', async () => {
  const { adGate, printer } = await renderAfterFreeExport();
  jest.spyOn(printer, 'writePdf').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Print');
  await screen.findByText(/The file couldn’t be made/);

  await pressButton('Retry');
  await screen.findByText('Sent to print.');

  expect(adGate.callCount).toBe(1);
});

it('keeps an ad that completes after the sheet was closed', async () => {
  const { adGate, printer } = await renderAfterFreeExport();
  adGate.outcome = 'interactive';
  await pressButton('Print');
  await screen.findByText('Your export starts after the ad');

  await closeSheet();
  await act(async () => adGate.closeAd('completed'));
  await openSheet();

  expect(screen.getByText('You watched an ad, so this export is free')).toBeOnTheScreen();
  expect(printer.pdfRequests).toHaveLength(1);
});

it('counts nothing when the sheet is closed during the write', async () => {
  const { printer, sharing } = await renderSheet();
  let finishWrite = () => {};
  const writePdf = jest
    .spyOn(printer, 'writePdf')
    .mockReturnValue(new Promise(resolve => (finishWrite = resolve)));
  await pressButton('Share / Save');
  await waitFor(() => expect(writePdf).toHaveBeenCalled());

  await closeSheet();
  await act(async () => finishWrite());
  await openSheet();

  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  expect(sharing.sharedFiles).toEqual([]);
});
