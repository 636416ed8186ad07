import { File, Paths } from 'expo-file-system';

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

/** Leaves a file outside the app's cache alone, since it could be the person's only copy. */
export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
