import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/base/Icon';
import { Logo } from '@/components/base/Logo';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { createStyles, radius, spacing } from '@/styles';
import { TAB_NAMES, type TabName } from './screenTable';
import { useOpenTab } from './useOpenTab';

const TAB_ICONS: Record<TabName, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Directory: { active: 'storefront', inactive: 'storefront-outline' },
  Events: { active: 'calendar-month', inactive: 'calendar-month-outline' },
  Parking: { active: 'alpha-p-box', inactive: 'alpha-p-box-outline' },
  More: { active: 'view-grid', inactive: 'view-grid-outline' },
};

interface TabBarProps {
  activeTab: TabName;
}

function TabButton({
  name,
  isActive,
  isVertical,
}: {
  name: TabName;
  isActive: boolean;
  isVertical: boolean;
}) {
  const styles = useStyles();
  const openTab = useOpenTab();
  return (
    <Touchable
      // iOS has no trait for a tab, which VoiceOver would read as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={name}
      aria-selected={isActive}
      onPress={() => openTab(name)}
      style={[styles.tab, !isVertical && styles.horizontalTab]}
    >
      <View style={[styles.iconPill, isActive && styles.activeIconPill]}>
        <Icon
          name={TAB_ICONS[name][isActive ? 'active' : 'inactive']}
          size={22}
          color={isActive ? 'onAction' : 'mutedText'}
        />
      </View>
      <Text
        variant="tabLabel"
        color={isActive ? 'accentText' : 'mutedText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {name}
      </Text>
    </Touchable>
  );
}

function TabList({ activeTab, isVertical = false }: TabBarProps & { isVertical?: boolean }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={isVertical ? styles.verticalList : styles.horizontalList}>
      {TAB_NAMES.map((name) => (
        <TabButton key={name} name={name} isActive={name === activeTab} isVertical={isVertical} />
      ))}
    </View>
  );
}

export function TabBar({ activeTab }: TabBarProps) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.surface, styles.bar]}>
      <TabList activeTab={activeTab} />
    </View>
  );
}

export function SideRail({ activeTab }: TabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.surface, styles.rail, { marginTop: insets.top + spacing.md }]}>
      <Logo size={48} />
      <TabList activeTab={activeTab} isVertical />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.bar,
    boxShadow: shadows.floating,
    zIndex: 1,
  },
  bar: { marginHorizontal: spacing.sm, marginBottom: spacing.sm },
  rail: {
    width: 92,
    marginLeft: spacing.md,
    marginBottom: spacing.md,
    paddingVertical: spacing.md,
    alignItems: 'center',
    gap: spacing.md,
  },
  horizontalList: { flexDirection: 'row' },
  verticalList: { alignSelf: 'stretch', gap: spacing.xs },
  tab: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    gap: 2,
    borderRadius: radius.card,
  },
  horizontalTab: { flex: 1 },
  iconPill: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.transparent,
  },
  activeIconPill: { backgroundColor: colors.action },
}));
