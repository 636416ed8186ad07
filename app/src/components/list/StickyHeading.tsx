import { createStyles, spacing } from '@/styles';
import { Row } from '../base/Layout';
import { Text } from '../base/Text';

/** A section heading that covers the cards that scroll beneath it. */
export function StickyHeading({ title, caption }: { title: string; caption?: string }) {
  return (
    <Row wrap gap="none" align="baseline" style={useStyles().heading}>
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {!!caption && <Text variant="caption">{caption}</Text>}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: {
    columnGap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.page,
  },
}));
