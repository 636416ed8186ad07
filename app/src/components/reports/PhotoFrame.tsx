import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { createStyles, radius } from '@/styles';

const MAX_HEIGHT = 380;

/** Shows a report's photo uncropped. It is private, so it stays out of the disk cache. */
export function PhotoFrame({ source, onError }: { source: ImageSource; onError?(): void }) {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      accessible
      accessibilityLabel="Photo of the issue"
      cachePolicy="memory"
      contentFit="contain"
      onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
      onError={onError}
      style={[styles.photo, { aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio }]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  photo: { width: '100%', borderRadius: radius.control, backgroundColor: colors.panel },
}));
