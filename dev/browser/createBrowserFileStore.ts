import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStore } from '@services/files/FileStore';

import { getMimeType } from './getMimeType';
import { readBlobAsBase64 } from './readBlobAsBase64';

/** Keeps files in IndexedDB, with an index in memory because `getUri` is synchronous. */
export async function createBrowserFileStore(databaseName: string): Promise<FileStore> {
  const store = createStore(databaseName, 'files');
  const blobs = new Map(await entries<string, Blob>(store));
  const objectUrls = new Map<string, string>();

  function getBlob(name: string): Blob {
    const blob = blobs.get(name);
    if (!blob) throw new Error(`File "${name}" is not in "${databaseName}".`);
    return blob;
  }

  function revokeObjectUrl(name: string): void {
    const objectUrl = objectUrls.get(name);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(name);
  }

  async function writeBlob(name: string, content: BlobPart): Promise<void> {
    const extension = name.slice(name.lastIndexOf('.') + 1);
    const blob = new Blob([content], { type: getMimeType(extension) });
    await set(name, blob, store);
    blobs.set(name, blob);
    revokeObjectUrl(name);
  }

  return {
    listNames: async () => [...blobs.keys()],
    getUri(name) {
      if (!blobs.has(name)) return null;
      const objectUrl = objectUrls.get(name) ?? URL.createObjectURL(getBlob(name));
      objectUrls.set(name, objectUrl);
      return objectUrl;
    },
    readBase64: async name => readBlobAsBase64(getBlob(name)),
    write: (name, content) => writeBlob(name, content as BlobPart),
    // The copy gets its own bytes, because a Blob from IndexedDB depends on its record.
    copy: async (sourceName, targetName) =>
      writeBlob(targetName, await getBlob(sourceName).arrayBuffer()),
    async delete(name) {
      await del(name, store);
      blobs.delete(name);
      revokeObjectUrl(name);
    },
  };
}
