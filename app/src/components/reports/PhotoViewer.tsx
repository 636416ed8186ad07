import { Image, type ImageSource } from 'expo-image';
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '@/styles';
import { IconButton } from '../base/Button';
import { PRIVATE_PHOTO_PROPS } from './PhotoFrame';

/** Fills the window with a report's photo while it is mounted. */
export function PhotoViewer({ source, onClose }: { source: ImageSource; onClose(): void }) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label="Enlarged photo"
      onRequestClose={onClose}
    >
      {/* The scroll view provides pinch to zoom on iOS. */}
      <ScrollView
        maximumZoomScale={4}
        onAccessibilityEscape={onClose}
        style={styles.backdrop}
        contentContainerStyle={styles.fill}
      >
        <Image {...PRIVATE_PHOTO_PROPS} source={source} style={styles.fill} />
      </ScrollView>
      <IconButton label="Close" icon="close" onPress={onClose} style={[styles.closeButton, { top, right }]} />
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.page },
  fill: { flex: 1 },
  closeButton: { position: 'absolute', margin: spacing.md },
}));
