import { Buffer } from 'node:buffer';

import type { FileStore } from '@services/files/FileStore';

export type MemoryFileStore = FileStore & {
  /** File contents by name, as they were written. */
  files: Map<string, string | Uint8Array>;
};

export function createMemoryFileStore(directoryName: string): MemoryFileStore {
  const files: MemoryFileStore['files'] = new Map();

  function readFile(name: string): string | Uint8Array {
    const content = files.get(name);
    if (content === undefined) throw new Error(`File "${name}" is not in "${directoryName}"`);
    return content;
  }

  return {
    files,
    listNames: async () => [...files.keys()],
    getUri: name => (files.has(name) ? `memory://${directoryName}/${name}` : null),
    readBase64: async name => Buffer.from(readFile(name)).toString('base64'),
    async write(name, content) {
      files.set(name, content);
    },
    async copy(sourceName, targetName) {
      files.set(targetName, readFile(sourceName));
    },
    async delete(name) {
      files.delete(name);
    },
  };
}
