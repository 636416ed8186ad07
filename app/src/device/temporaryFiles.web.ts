export async function getFileSize(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
