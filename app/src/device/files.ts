import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile } from '@/lib/apiClient';
import { getDownloadDirectory } from './temporaryFiles';

export interface PickedFile {
  name: string;
  /** The `file` of an API call. */
  content: Blob;
}

/** Opens the share sheet, which offers to save the file or send it. */
export async function saveFile({ bytes, contentType, fileName }: DownloadedFile): Promise<void> {
  const file = new File(getDownloadDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  // Android matches apps by the bare media type, without its charset parameter.
  await shareAsync(file.uri, { mimeType: contentType.split(';')[0], dialogTitle: fileName });
}

/**
 * Resolves with null when cancelled. Only browsers filter by `extensions`: phones filter by media type,
 * which their storage providers report too inconsistently for CSV.
 */
export async function pickFile(_extensions: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset ? { name: asset.name, content: new File(asset.uri) } : null;
}
