import { copyLink } from './clipboard';

export async function shareLink(title: string, url: string): Promise<void> {
  if (!navigator.share) return copyLink(url);
  await navigator.share({ title, url }).catch((error: DOMException) => {
    // Dismissing the share sheet rejects with AbortError.
    if (error.name !== 'AbortError') throw error;
  });
}
