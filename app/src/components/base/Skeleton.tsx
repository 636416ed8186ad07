import { View } from 'react-native';
import { createStyles, radius } from '@/styles';
import { Stack } from './Layout';

export function Skeleton({ rowCount = 4, rowHeight = 80 }: { rowCount?: number; rowHeight?: number }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight, opacity: 1 - index / (rowCount + 1) }]} />
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderRadius: radius.card, backgroundColor: colors.panel },
}));
