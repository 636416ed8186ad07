import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ReleaseBanner } from '@/components/shell/ReleaseBanner';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useBreakpoints } from '@/styles';
import type { TabName } from './screenTable';
import { SideRail, TabBar } from './TabBar';

export function AppFrame({ activeTab, children }: { activeTab: TabName; children: ReactNode }) {
  const { isDesk } = useBreakpoints();
  const isKeyboardVisible = useIsKeyboardVisible();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
  };

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, safeArea, isDesk && styles.row]}>
        {isDesk && <SideRail activeTab={activeTab} />}
        <View role="main" style={styles.fill}>
          {children}
          <ReleaseBanner />
        </View>
        {!isDesk && !isKeyboardVisible && <TabBar activeTab={activeTab} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
