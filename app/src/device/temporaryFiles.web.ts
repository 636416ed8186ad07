/** A browser's downloads belong to the user, and the app keeps no copy. */
export function deleteDownloads(): void {}

export async function getFileSize(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
