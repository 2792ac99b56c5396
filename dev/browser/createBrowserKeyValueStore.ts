import { createStore, del, get, keys, set } from 'idb-keyval';

import type { KeyValueStore } from '@services/keyValueStore/KeyValueStore';

/** Uses IndexedDB, because localStorage holds only 5 MB. */
export function createBrowserKeyValueStore(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'items');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
  };
}
