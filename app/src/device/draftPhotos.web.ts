import type { DraftPhoto } from './photoTypes';

// Cache Storage holds binary data, which localStorage cannot.
const CACHE_NAME = 'draft-photos';

function getCacheKey(draftName: string): string {
  return `/${CACHE_NAME}/${draftName}`;
}

export async function readDraftPhoto(draftName: string): Promise<DraftPhoto | null> {
  const response = await caches.match(getCacheKey(draftName), { cacheName: CACHE_NAME });
  const file = await response?.blob();
  return file ? { uri: URL.createObjectURL(file), file } : null;
}

export async function saveDraftPhoto(draftName: string, temporaryUri: string): Promise<void> {
  const file = await (await fetch(temporaryUri)).blob();
  URL.revokeObjectURL(temporaryUri);
  await (await caches.open(CACHE_NAME)).put(getCacheKey(draftName), new Response(file));
}

export async function deleteDraftPhoto(draftName: string): Promise<void> {
  await (await caches.open(CACHE_NAME)).delete(getCacheKey(draftName));
}

export async function deleteAllDraftPhotos(): Promise<void> {
  // Signing in calls this, and must also work over plain HTTP, where `caches` is undefined.
  if (isSecureContext) await caches.delete(CACHE_NAME);
}
