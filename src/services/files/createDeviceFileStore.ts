import { Directory, File } from 'expo-file-system';

import { deleteFile } from './deleteFile';
import type { FileStore } from './FileStore';

export type DeviceFileStore = FileStore & {
  getFile(name: string): File;
  /** Moves the file at `sourceUri` into the store, replacing a file of the same name. */
  moveFrom(sourceUri: string, name: string): Promise<void>;
};

export function createDeviceFileStore(parent: Directory, directoryName: string): DeviceFileStore {
  const directory = new Directory(parent, `${directoryName}/`);

  // `new File(directory, name)` leaves `[`, `]`, `^` and `|` unescaped, and Android rejects that URI.
  function getFile(name: string): File {
    return new File(directory.uri + encodeURIComponent(name));
  }

  // The system can delete a cache directory at any time, so each write creates it.
  function prepareTarget(name: string): File {
    directory.create({ idempotent: true, intermediates: true });
    return getFile(name);
  }

  return {
    getFile,
    listNames: async () => (directory.exists ? directory.list().map(entry => entry.name) : []),
    getUri(name) {
      const file = getFile(name);
      return file.exists ? file.uri : null;
    },
    readBase64: async name => getFile(name).base64(),
    write: async (name, content) => prepareTarget(name).write(content),
    copy: async (sourceName, targetName) =>
      getFile(sourceName).copy(prepareTarget(targetName), { overwrite: true }),
    moveFrom: async (sourceUri, name) =>
      new File(sourceUri).move(prepareTarget(name), { overwrite: true }),
    delete: async name => deleteFile(getFile(name).uri),
  };
}
