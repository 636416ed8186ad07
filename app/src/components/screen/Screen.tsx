import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { QueryState } from '@/hooks/useRouteQuery';
import { CONTENT_WIDTHS, spacing, useBreakpoints } from '@/styles';
import { Stack } from '../base/Layout';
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
  gap: number = spacing.sm,
) {
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [getColumnStyle(width), styles.scrollContent, { gap }],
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
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={[styles.fill, { paddingTop: insets.top + (isDesk ? spacing.md : spacing.sm) }]}>
      <Stack gap="sm" style={[getColumnStyle(width), styles.header]}>
        <ScreenHeader {...headerProps} />
        <OfflineBanner queries={queries} />
        {toolbar}
      </Stack>
      {isScrollable ? (
        <ScrollView {...getScrollProps(queries, width, spacing.md)}>{children}</ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={[getColumnStyle(width), styles.footer]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { zIndex: 1 },
  scrollContent: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  footer: { paddingVertical: spacing.sm },
});
