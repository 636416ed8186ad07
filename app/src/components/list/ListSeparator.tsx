import { View } from 'react-native';
import { spacing, type SpacingName } from '@/styles';

/**
 * The space between the cells of a virtualized list. A container's `gap` belongs to no cell, and a list
 * whose render window ends inside one renders every remaining item.
 */
export function ListSeparator({ gap = 'sm' }: { gap?: SpacingName }) {
  return <View style={{ height: spacing[gap] }} />;
}
