export type WriteFailure = 'storageFull' | 'unknown';

// Neither AsyncStorage nor expo-file-system has an error code for a full disk. These are the
// messages of SQLite, of POSIX and of Cocoa's NSFileWriteOutOfSpaceError.
const STORAGE_FULL_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|No space left|Code=640|out of space|enough space/i;

export function getWriteFailure(error: unknown): WriteFailure {
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : 'unknown';
}
