import { useNavigation } from '@react-navigation/native';
import { type ReactNode, startTransition, useEffect } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { QueryState } from '@/hooks/useRouteQuery';
import { CONTENT_WIDTHS, spacing, useBreakpoints } from '@/styles';
import { SCROLL_KEYBOARD_PROPS } from '../base/keyboardProps';
import { Stack } from '../base/Layout';
import { FIXED_BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '../base/Text';
import { FixedBar } from './FixedBar';
import { FocusScope } from './FocusScope';
import { OfflineBanner } from './OfflineBanner';
import { PullToRefresh } from './PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export type ContentWidth = keyof typeof CONTENT_WIDTHS;

/** The centered, padded column that a screen's header, body and footer align to. */
export function getColumnStyle(width: ContentWidth): ViewStyle {
  return {
    width: '100%',
    maxWidth: CONTENT_WIDTHS[width] + 2 * spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
  };
}

/** The props that give a `ScrollView`, `FlatList` or `SectionList` the screen's column and pull to refresh. */
export function getScrollProps(
  queries: QueryState<unknown>[],
  width: ContentWidth,
  contentStyle?: StyleProp<ViewStyle>,
) {
  return {
    ...SCROLL_KEYBOARD_PROPS,
    keyboardShouldPersistTaps: 'handled',
    // Android closes a clipped row's dialog and reloads its map.
    removeClippedSubviews: false,
    contentContainerStyle: [getColumnStyle(width), styles.scrollContent, contentStyle],
    refreshControl: queries.length > 0 ? <PullToRefresh queries={queries} /> : undefined,
  } satisfies ScrollViewProps;
}

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** The queries that pull to refresh reloads and that the offline banner dates. */
  queries?: QueryState<unknown>[];
  width?: ContentWidth;
  /** Controls that stay fixed below the header. */
  toolbar?: ReactNode;
  /** Controls that stay fixed below the body. */
  footer?: ReactNode;
  /** When false, `children` fill the body without padding and bring their own list or map. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  queries = [],
  width = 'narrow',
  toolbar,
  footer,
  isScrollable = true,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isDesk } = useBreakpoints();
  const { title } = headerProps;
  // New options re-render the navigator, which the screen's first frame need not wait for.
  useEffect(() => startTransition(() => navigation.setOptions({ title })), [navigation, title]);

  return (
    <FocusScope style={[styles.fill, { paddingTop: insets.top + (isDesk ? spacing.md : spacing.sm) }]}>
      <Stack gap="sm" style={[getColumnStyle(width), styles.header]}>
        <MaxFontScaleContext value={FIXED_BAR_MAX_FONT_SCALE}>
          <ScreenHeader {...headerProps} />
          <OfflineBanner queries={queries} />
        </MaxFontScaleContext>
      </Stack>
      {toolbar && <FixedBar contentStyle={[getColumnStyle(width), styles.toolbar]}>{toolbar}</FixedBar>}
      {isScrollable ? (
        <ScrollView {...getScrollProps(queries, width, { gap: spacing.md })}>{children}</ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <FixedBar contentStyle={[getColumnStyle(width), styles.footer]}>{footer}</FixedBar>}
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { zIndex: 1 },
  toolbar: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  scrollContent: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  footer: { paddingVertical: spacing.sm },
});
