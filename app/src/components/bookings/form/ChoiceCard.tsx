import type { ReactNode } from 'react';
import { createStyles, radius, spacing } from '@/styles';
import { Icon } from '../../base/Icon';
import { ListRow } from '../../base/ListRow';
import { Touchable, type TouchableProps } from '../../base/Touchable';

interface ChoiceCardProps extends Pick<TouchableProps, 'ref'> {
  title: string;
  description: string;
  /** Replaces `title` for screen readers, which cannot see `picture`. */
  accessibleTitle?: string;
  picture: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

export function ChoiceCard({
  ref,
  title,
  description,
  accessibleTitle = title,
  picture,
  isSelected,
  onSelect,
}: ChoiceCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      ref={ref}
      role="radio"
      aria-label={`${accessibleTitle}, ${description}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <ListRow
        title={title}
        subtitle={description}
        leading={picture}
        trailing={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            size={24}
            color={isSelected ? 'action' : 'controlBorder'}
          />
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedCard: { borderColor: colors.action },
}));
