import { CATALOGUE_UNAVAILABLE_MESSAGE } from '@fingerpost/domain/routes/library';
import { useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { createStyles, spacing } from '@/styles';
import { IconButton } from '../base/Button';
import { EmptyState } from '../base/EmptyState';
import { Row } from '../base/Layout';
import { Text } from '../base/Text';

export function CatalogueBrowser({ url, onClose }: { url: string; onClose(): void }) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeArea = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  const webView = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => (canGoBack ? webView.current?.goBack() : onClose())}
    >
      <View onAccessibilityEscape={onClose} style={[styles.container, safeArea]}>
        <Row style={styles.bar}>
          <Text variant="heading" headingLevel={1} fill>
            Library catalogue
          </Text>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </Row>
        <WebView
          ref={webView}
          source={{ uri: url }}
          startInLoadingState
          allowsBackForwardNavigationGestures
          onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
          renderError={() => (
            <View style={styles.error}>
              <EmptyState
                icon="alert-circle-outline"
                tone="warning"
                title={CATALOGUE_UNAVAILABLE_MESSAGE}
                message="The library’s page could not be opened."
              />
            </View>
          )}
        />
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.surface },
  bar: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  error: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.surface },
}));
