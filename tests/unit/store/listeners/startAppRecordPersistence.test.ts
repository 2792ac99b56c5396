import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { createAppStore } from '@store/createAppStore';
import { entitlementVerified } from '@store/slices/entitlementSlice';
import { exportCounted } from '@store/slices/exportLedgerSlice';
import { selectNotice } from '@store/slices/noticeSlice';
import { preferencesChanged } from '@store/slices/preferencesSlice';
import { readStoredRecord, STORAGE_FULL_ERROR } from '@tests/support/storage';

const PURCHASE = { adsRemoved: true, transactionId: 't', verifiedAt: '2027-01-04T09:00:00.000Z' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['preferences', preferencesChanged({ theme: 'dark' }), { theme: 'dark' }],
  ['exportLedger', exportCounted({ day: '2027-01-04' }), { day: '2027-01-04', exportsToday: 1 }],
  ['entitlement', entitlementVerified(PURCHASE), PURCHASE],
])('writes the %s record at once', async (key, action, expected) => {
  const services = createMemoryServices();

  createAppStore(services).dispatch(action);
  await jest.advanceTimersByTimeAsync(0);

  expect(readStoredRecord(services, key)).toMatchObject({ schemaVersion: 1, ...expected });
});

it('shows a notice when a write fails', async () => {
  const services = createMemoryServices();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(STORAGE_FULL_ERROR);
  const store = createAppStore(services);

  store.dispatch(preferencesChanged({ theme: 'dark' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectNotice(store.getState()).key).toBe('library.failure.appRecord.storageFull');
});
