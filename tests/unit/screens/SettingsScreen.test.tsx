import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeBilling } from '@dev/FakeBilling';
import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { pressButton, renderApp } from '@tests/support/renderApp';

const BUY_LABEL = 'Remove ads · $2.99';
const PURCHASE_RECORD = JSON.stringify({
  schemaVersion: 1,
  adsRemoved: true,
  transactionId: 'transaction-1',
  verifiedAt: '2027-01-04T09:00:00.000Z',
});

async function openSettings({ billingOptions = {}, isPurchaseStored = false } = {}) {
  const services = createMemoryServices({ billing: new FakeBilling(billingOptions) });
  if (isPurchaseStored) await services.keyValueStore.setItem('entitlement', PURCHASE_RECORD);
  await renderApp([], services);
  await pressButton(/menu/i);
  await pressButton('Settings');
  await screen.findByText('Mazelet 1.0.0');
  return services;
}

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('buying', () => {
  it('shows that the price is loading', async () => {
    jest.spyOn(FakeBilling.prototype, 'getPrice').mockReturnValueOnce(new Promise(() => {}));

    await openSettings();

    expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();
  });

  it('gets the price on Retry once the store is reachable', async () => {
    const { billing } = await openSettings({ billingOptions: { outcome: 'offline' } });
    await screen.findByText(/^The store isn’t available/);
    billing.outcome = 'succeeded';

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('shows the purchased state', async () => {
    await openSettings();

    await pressButton(BUY_LABEL);

    expect(await screen.findByText('Ads removed')).toBeOnTheScreen();
  });

  it('offers the purchase again after the user cancels', async () => {
    await openSettings({ billingOptions: { outcome: 'cancelled' } });

    await pressButton(BUY_LABEL);

    await waitFor(() => expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled());
  });

  it('shows an error when the purchase fails', async () => {
    await openSettings({ billingOptions: { outcome: 'failed' } });

    await pressButton(BUY_LABEL);

    expect(await screen.findByText(/^The purchase didn’t go through/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('takes the purchase from the store', async () => {
    const { billing } = await openSettings();
    billing.isPurchased = true;

    await pressButton('Restore purchase');

    expect(await screen.findByText('Ads removed')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openSettings();

    await pressButton('Restore purchase');

    expect(await screen.findByText(/^No purchase was found/)).toBeOnTheScreen();
  });

  it('says when the store is unreachable', async () => {
    await openSettings({ billingOptions: { outcome: 'offline' } });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/^The store couldn’t be reached/)).toBeOnTheScreen();
  });
});

describe('the entitlement check at launch', () => {
  it('clears a refunded purchase', async () => {
    await openSettings({ isPurchaseStored: true });

    expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
  });

  it('keeps the stored purchase when the store is unreachable', async () => {
    await openSettings({ isPurchaseStored: true, billingOptions: { outcome: 'offline' } });

    expect(screen.getByText('Ads removed')).toBeOnTheScreen();
  });

  it('does not delay the launch', async () => {
    jest
      .spyOn(FakeBilling.prototype, 'currentEntitlement')
      .mockReturnValueOnce(new Promise(() => {}));

    await renderApp();

    expect(await screen.findByText('No mazes yet')).toBeOnTheScreen();
  });
});

describe('preferences', () => {
  async function readStoredPreferences({ keyValueStore }) {
    return JSON.parse(await keyValueStore.getItem('preferences'));
  }

  it('switches the language at once', async () => {
    await openSettings();

    await chooseOption(/^Language/, 'Deutsch');

    expect(await screen.findByText('Sprache')).toBeOnTheScreen();
  });

  it.each([
    [/^Default paper size/, 'Letter', { defaultPaper: 'Letter' }],
    [/^Theme/, 'Dark', { theme: 'dark' }],
  ])('stores the choice in %s', async (rowName, optionName, expected) => {
    const services = await openSettings();

    await chooseOption(rowName, optionName);

    await waitFor(async () =>
      expect(await readStoredPreferences(services)).toMatchObject(expected)
    );
  });

  it('stores that vibration is off', async () => {
    const services = await openSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Vibration' }));

    await waitFor(async () =>
      expect(await readStoredPreferences(services)).toMatchObject({ hapticsEnabled: false })
    );
  });
});
