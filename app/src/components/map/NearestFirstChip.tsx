import { Chip } from '../base/Chip';

interface NearestFirstChipProps {
  /** The result of `useNearestFirst`. */
  nearestFirst: { isEnabled: boolean; isLocating: boolean; toggle(): void };
}

export function NearestFirstChip({ nearestFirst: { isEnabled, isLocating, toggle } }: NearestFirstChipProps) {
  return (
    <Chip
      label={isLocating ? 'Finding you…' : 'Nearest first'}
      icon="near-me"
      isSelected={isEnabled}
      onPress={toggle}
    />
  );
}
