import { createAppStore } from '@store/createAppStore';
import { selectLoadStatus } from '@store/slices/projectsSlice';
import { launchApp } from '@store/thunks/launchThunks';
import {
  blockNextCall,
  buildPhotoProject,
  createStoredServices,
  readStoredRecord,
} from '@tests/support/storage';

const CAT = buildPhotoProject({ thumbnailUri: 'cat.svg' });
const PURCHASE_RECORD = JSON.stringify({
  schemaVersion: 1,
  adsRemoved: true,
  transactionId: 't',
  verifiedAt: null,
});

let services;

async function launchStore() {
  const store = createAppStore(services);
  await store.dispatch(launchApp());
  await jest.runAllTimersAsync();
  return store;
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createStoredServices([CAT]);
});

afterEach(() => jest.useRealTimers());

describe('app records', () => {
  it('uses the defaults for a damaged record', async () => {
    services.keyValueStore.items.set('preferences', '{"schemaVersion":1,"theme":"sepia"}');

    expect((await launchStore()).getState().preferences.theme).toBe('system');
  });

  it.each(['preferences', 'exportLedger', 'entitlement'])(
    'does not overwrite a %s record from a newer version',
    async key => {
      services.keyValueStore.items.set(key, '{"schemaVersion":2}');

      await launchStore();

      expect(readStoredRecord(services, key)).toEqual({ schemaVersion: 2 });
    }
  );

  it('does not wait for the app store', async () => {
    services.keyValueStore.items.set('entitlement', PURCHASE_RECORD);
    blockNextCall(services.billing, 'currentEntitlement');

    expect((await launchStore()).getState().entitlement.adsRemoved).toBe(true);
  });

  it('stores a refund that the app store reports', async () => {
    services.keyValueStore.items.set('entitlement', PURCHASE_RECORD);

    await launchStore();

    expect(readStoredRecord(services, 'entitlement').adsRemoved).toBe(false);
  });
});

describe('file cleanup', () => {
  beforeEach(() => {
    services.documentFiles.files.set('cat.svg', '').set('orphan.jpg', '');
    services.exportFiles.files.set('Cat.pdf', '');
  });

  it('deletes the documents that no project references', async () => {
    await launchStore();

    expect(await services.documentFiles.listNames()).toEqual(['cat.photo.jpg', 'cat.svg']);
  });

  it('deletes old exports', async () => {
    await launchStore();

    expect(await services.exportFiles.listNames()).toEqual([]);
  });

  it.each(['{', '{"schemaVersion":2}'])('deletes no document beside the record %s', async text => {
    services.keyValueStore.items.set('project:other', text);

    await launchStore();

    expect(await services.documentFiles.listNames()).toContain('orphan.jpg');
  });

  it('deletes nothing when the project list cannot be read', async () => {
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

    await launchStore();

    expect([services.documentFiles.files.size, services.exportFiles.files.size]).toEqual([3, 1]);
  });

  it.each(['listNames', 'delete'])('loads the projects when %s fails', async methodName => {
    jest.spyOn(services.documentFiles, methodName).mockRejectedValue(new Error('I/O error'));

    expect(selectLoadStatus((await launchStore()).getState())).toBe('loaded');
  });

  it.each(['documentFiles', 'exportFiles'])(
    'offers no project until the cleanup of %s has ended',
    async serviceName => {
      blockNextCall(services[serviceName], 'delete');

      expect(selectLoadStatus((await launchStore()).getState())).toBe('loading');
    }
  );
});
