import { openURL } from 'expo-linking';

/** Rejects when no installed app handles `url`. */
export async function openExternalUrl(url: string): Promise<void> {
  await openURL(url);
}
