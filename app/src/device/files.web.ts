import { getDocumentAsync } from 'expo-document-picker';
import type { DownloadedFile } from '@/lib/apiClient';
import type { PickedFile } from './files';

// Safari reads the URL only after the person has confirmed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

export async function saveFile({ bytes, contentType, fileName }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export async function pickFile(extensions: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: extensions, base64: false })).assets?.[0]?.file;
  // A copy, since Chromium refuses to upload a file that was saved again after it was picked.
  return file ? { name: file.name, content: new Blob([await file.arrayBuffer()]) } : null;
}
