import { File } from 'expo-file-system';

/** Does nothing when no file exists at `uri`. */
export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
