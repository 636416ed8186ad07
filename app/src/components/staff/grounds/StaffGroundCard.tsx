import type { Ground } from '@fingerpost/domain/records/grounds';
import { IconButton } from '@/components/base/Button';
import { Stack } from '@/components/base/Layout';
import { Checkbox } from '@/components/form/Checkbox';
import { GroundCard } from '@/components/grounds/GroundCard';
import { useBreakpoints } from '@/styles';

interface StaffGroundCardProps {
  ground: Ground;
  isSelected: boolean;
  onSelect(isSelected: boolean): void;
  onEdit(): void;
}

export function StaffGroundCard({ ground, isSelected, onSelect, onEdit }: StaffGroundCardProps) {
  const { isLargeText } = useBreakpoints();
  const editButton = <IconButton label={`Change ${ground.name}`} icon="pencil-outline" onPress={onEdit} />;
  return (
    <GroundCard
      ground={ground}
      isSelected={isSelected}
      leading={
        <Stack gap="sm">
          <Checkbox label={ground.name} isLabelHidden isChecked={isSelected} onChange={onSelect} />
          {isLargeText && editButton}
        </Stack>
      }
      trailing={!isLargeText && editButton}
    />
  );
}
