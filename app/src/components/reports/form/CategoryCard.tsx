import { REPORT_CATEGORIES, REPORT_CATEGORY_LABELS } from '@fingerpost/domain/records/reports';
import type { NewReportInput } from '@fingerpost/domain/routes/reports';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '@/styles';
import { Card } from '../../base/Card';
import { Icon } from '../../base/Icon';
import { IconBadge } from '../../base/IconBadge';
import { Text } from '../../base/Text';
import { SpringTouchable } from '../../base/Touchable';
import { ChoiceGroup } from '../../form/ChoiceGroup';
import { REPORT_CATEGORY_APPEARANCES } from '../reportAppearance';

export function CategoryCard() {
  const styles = useStyles();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<NewReportInput, 'category'>({ name: 'category' });

  return (
    <Card title="What kind of issue?">
      <ChoiceGroup label="Category" error={fieldState.error?.message} style={styles.grid}>
        {REPORT_CATEGORIES.map((category, index) => (
          <SpringTouchable
            key={category}
            // The form focuses the first tile when no category is chosen.
            ref={index === 0 ? ref : undefined}
            role="radio"
            aria-label={REPORT_CATEGORY_LABELS[category]}
            aria-checked={category === value}
            onPress={() => onChange(category)}
            containerStyle={styles.cell}
            style={[styles.tile, category === value && styles.selectedTile]}
          >
            <IconBadge {...REPORT_CATEGORY_APPEARANCES[category]} />
            <Text variant="label" align="center" color={category === value ? 'onAction' : 'text'}>
              {REPORT_CATEGORY_LABELS[category]}
            </Text>
            {category === value && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" size={18} color="onAction" />
              </View>
            )}
          </SpringTouchable>
        ))}
      </ChoiceGroup>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Three to a row, unless large text needs a wider tile.
  cell: { flexGrow: 1, minWidth: '33.3%', padding: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: { backgroundColor: colors.action, borderColor: colors.action },
  checkMark: { position: 'absolute', top: spacing.xs + 2, right: spacing.xs + 2 },
}));
