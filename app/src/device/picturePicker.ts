import { File } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** Opens the system's photo picker, which needs no permission. Resolves with null when canceled. */
export async function pickPicture(): Promise<Blob | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // The server cannot read HEIC. Android converts it at any quality below 1, and iOS in this mode.
    quality: 0.85,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0] ? new File(assets[0].uri) : null;
}
