import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/lib/toasts';

export async function copyLink(url: string): Promise<void> {
  if (await setStringAsync(url)) showToast('Link copied.');
  else showToast(`The link could not be copied. It is ${url}`, 'danger');
}
