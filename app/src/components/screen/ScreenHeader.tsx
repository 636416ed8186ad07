import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useGoBack } from '@/hooks/useGoBack';
import { isTabName } from '@/navigation/screenTable';
import { createStyles, MIN_TARGET_SIZE, radius, spacing, useBreakpoints } from '@/styles';
import { IconButton } from '../base/Button';
import { Row, Stack } from '../base/Layout';
import { Logo } from '../base/Logo';
import { Text } from '../base/Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `staff` is the deep-green header card; its `actions` use the `inverse` button variant. */
  appearance?: 'default' | 'staff';
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, appearance = 'default', actions }: ScreenHeaderProps) {
  const styles = useStyles();
  const goBack = useGoBack();
  const isTab = isTabName(useRoute().name);
  // At desk width the side rail has the logo.
  const hasLogo = !useBreakpoints().isDesk && isTab;
  const isStaff = appearance === 'staff';

  return (
    <Row wrap style={[styles.bar, isStaff && styles.staffBar]}>
      <Row style={styles.titleGroup}>
        {hasLogo && <Logo size={MIN_TARGET_SIZE} />}
        {!isTab && (
          <IconButton
            label="Back"
            icon="arrow-left"
            variant={isStaff ? 'inverse' : 'tinted'}
            onPress={goBack}
          />
        )}
        <Stack fill gap="none" style={styles.titles}>
          <Text variant="title" headingLevel={1} color={isStaff ? 'white' : 'text'} numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color={isStaff ? 'paleGreen' : 'mutedText'} numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Stack>
      </Row>
      {actions && (
        <Row wrap style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  bar: {
    padding: spacing.sm,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  staffBar: {
    padding: spacing.sm + spacing.xs,
    borderColor: colors.deepGreen,
    backgroundColor: colors.deepGreen,
  },
  titleGroup: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minHeight: MIN_TARGET_SIZE, gap: spacing.xs },
  titles: { paddingLeft: spacing.sm },
  actions: { flexShrink: 1 },
}));
