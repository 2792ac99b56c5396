/** One flat directory. Files are addressed by name, because iOS moves the app directory on update. */
export interface FileStore {
  listNames(): Promise<string[]>;
  /** Returns a URI that image components can load, or null when the file does not exist. */
  getUri(name: string): string | null;
  readBase64(name: string): Promise<string>;
  /** Creates or replaces the file. The write is not atomic. A string is written as UTF-8. */
  write(name: string, content: string | Uint8Array): Promise<void>;
  copy(sourceName: string, targetName: string): Promise<void>;
  /** Resolves also when the file does not exist. */
  delete(name: string): Promise<void>;
}
