import type { CategoryGroup } from '@fingerpost/domain/rules/categories';
import { memo, useState } from 'react';
import { useBreakpoints } from '@/styles';
import { Chip, ChipGroup } from '../base/Chip';
import { OptionDialog } from '../form/OptionDialog';

// At desk width the chips cannot scroll, and share one row with the search field.
const MAX_CHIP_COUNTS = { scrolling: 12, desk: 5 };

interface CategoryChipsProps {
  categories: CategoryGroup<unknown>[];
  selectedName: string | null;
  onSelect(categoryName: string | null): void;
}

/** A chip for each of the largest categories. An imported directory can have hundreds, so a dialog lists them all. */
export const CategoryChips = memo(function CategoryChips({
  categories,
  selectedName,
  onSelect,
}: CategoryChipsProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const maxChipCount = MAX_CHIP_COUNTS[useBreakpoints().isDesk ? 'desk' : 'scrolling'];
  if (categories.length < 2) return null;

  const largestCategories = [...categories]
    .sort((first, second) => second.items.length - first.items.length)
    .slice(0, maxChipCount);
  const chipCategories = categories.filter(
    (category) => largestCategories.includes(category) || category.name === selectedName,
  );

  return (
    <>
      <ChipGroup label="Category" role="radiogroup" isScrollable>
        <Chip role="radio" label="All" isSelected={selectedName === null} onPress={() => onSelect(null)} />
        {chipCategories.map(({ name }) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
        {categories.length > maxChipCount && (
          <Chip role="button" label="Others" isSelected={false} onPress={() => setIsDialogOpen(true)} />
        )}
      </ChipGroup>
      {isDialogOpen && (
        <OptionDialog
          title="All categories"
          options={categories.map(({ name }) => ({ value: name, label: name }))}
          value={selectedName}
          onSelect={onSelect}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
});
