import { StyleSheet } from 'react-native';
import { useVillage } from '@/hooks/useVillage';
import { spacing } from '@/styles';
import { Chip } from '../../base/Chip';
import { ChoiceGroup } from '../../form/ChoiceGroup';
import { useBookingField } from './useBookingField';

export function ItemChoices() {
  const { ref, value: selectedItems, onChange, error } = useBookingField('items');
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
    <ChoiceGroup role="group" label="Items" error={error} style={styles.chips}>
      {items.map((item, index) => (
        <Chip
          key={item}
          ref={index === 0 ? ref : undefined}
          label={item}
          icon="plus"
          isSelected={selectedItems.includes(item)}
          onPress={() => toggleItem(item)}
        />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
