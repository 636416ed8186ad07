import { useVillage } from '@/hooks/useVillage';
import { Chip, ChipGroup } from '../../base/Chip';
import { FieldError } from '../../form/Field';
import { useBookingField } from './useBookingField';

export function ItemChoices() {
  const { value: selectedItems, onChange, error } = useBookingField('items');
  // A draft may hold a category that staff have since removed, which must stay here to be deselected.
  const items = [...new Set([...useVillage().cleanup_items, ...selectedItems])];

  function toggleItem(item: string): void {
    onChange(
      selectedItems.includes(item)
        ? selectedItems.filter((other) => other !== item)
        : [...selectedItems, item],
    );
  }

  return (
    <>
      <ChipGroup label="Items">
        {items.map((item) => (
          <Chip
            key={item}
            label={item}
            icon="plus"
            isSelected={selectedItems.includes(item)}
            onPress={() => toggleItem(item)}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </>
  );
}
