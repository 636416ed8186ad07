import { Image, type ImageSource } from 'expo-image';
import { createStyles, radius } from '@/styles';

/** Shows a report's photo uncropped. It is private, so it stays out of the disk cache. */
export function PhotoFrame({ source, onError }: { source: ImageSource; onError?(): void }) {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessible
      accessibilityLabel="Photo of the issue"
      cachePolicy="memory"
      contentFit="contain"
      onError={onError}
      style={useStyles().photo}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { width: '100%', height: 244, borderRadius: radius.control, backgroundColor: colors.panel },
}));
