import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { createStyles, radius } from '@/styles';

const MAX_HEIGHT = 380;

/** A report's photo is never cropped, and stays out of the disk cache. */
export const PRIVATE_PHOTO_PROPS = {
  accessible: true,
  accessibilityLabel: 'Photo of the issue',
  cachePolicy: 'memory',
  contentFit: 'contain',
} as const;

export function PhotoFrame({ source, onError }: { source: ImageSource; onError?(): void }) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      {...PRIVATE_PHOTO_PROPS}
      source={source}
      recyclingKey={source.uri}
      onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
      onError={onError}
      style={[styles.photo, { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio }]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { width: '100%', borderRadius: radius.control, backgroundColor: colors.panel },
}));
