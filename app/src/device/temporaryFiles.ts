import { Directory, File, Paths } from 'expo-file-system';

/** Holds the files given to the share sheet, whose target app may read them after the sheet has closed. */
export function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export function deleteDownloads(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

/** Leaves a file outside the app's cache alone, since it could be the person's only copy. */
export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
