import { selectPictureWidth } from '@fingerpost/domain/rules/picture-size';
import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppServices } from '@/hooks/useAppServices';
import { createStyleCache, radius, type Tone, useTintStyles } from '@/styles';
import { Icon, type IconName } from './Icon';

interface PictureProps {
  /** A listing's `photo_url` or `image_url`. */
  url: string | null;
  /** With `tone`, the tile that shows when there is no picture or it has not loaded. */
  icon: IconName;
  tone: Tone;
  /** The largest width at which it is shown, in points. It selects the size to download. */
  width: number;
  /** Replaces the default shape, a rounded square of `width`. */
  style?: StyleProp<ViewStyle>;
}

/** A decorative picture; the text beside it names the listing. */
export function Picture({ url, icon, tone, width, style }: PictureProps) {
  const { serverUrl } = useAppServices();
  const tintStyles = useTintStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
  const uri = url ? `${serverUrl}${url}?width=${selectPictureWidth(pixelWidth)}` : null;

  return (
    <View aria-hidden style={[styles.tile, tintStyles[tone], style ?? getSquareStyle(width)]}>
      <Icon name={icon} size={Math.min(56, Math.round(width * 0.44))} color={tone} />
      {uri !== null && uri !== failedUri && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentFit="cover"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

const getSquareStyle = createStyleCache((size: number) => ({
  width: size,
  height: size,
  borderRadius: radius.control,
}));
