import { Platform, Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<void> {
  // Android's share sheet ignores `url`, and iOS builds its preview from it.
  const content = Platform.OS === 'ios' ? { url } : { title, message: `${title}\n${url}` };
  await Share.share(content, { subject: title });
}
