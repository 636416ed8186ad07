import { launchImageLibraryAsync } from 'expo-image-picker';

export async function pickPicture(): Promise<Blob | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0]?.file ?? null;
}
