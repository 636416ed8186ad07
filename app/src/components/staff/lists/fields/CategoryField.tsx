import type { ListName } from '@fingerpost/domain/lists/names';
import { groupByCategory } from '@fingerpost/domain/rules/categories';
import { normalizeText } from '@fingerpost/domain/text';
import { useMemo } from 'react';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Stack } from '@/components/base/Layout';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { type ListRecord, useStaffList } from '../useStaffList';

const MAX_SUGGESTION_COUNT = 12;

function listCategoriesByUse(records: ListRecord[]): string[] {
  return groupByCategory(records.filter((record) => 'category' in record))
    .sort((first, second) => second.items.length - first.items.length)
    .map(({ name }) => name);
}

interface CategoryFieldProps extends TextFieldProps {
  listName: ListName;
  value: string;
  onChangeText(text: string): void;
}

export function CategoryField({ listName, ...props }: CategoryFieldProps) {
  const records = useStaffList(listName).data;
  const categories = useMemo(() => listCategoriesByUse(records ?? []), [records]);
  const typedText = normalizeText(props.value);
  const suggestions = categories.filter((category) => normalizeText(category).includes(typedText));

  return (
    <Stack gap="xs">
      <TextField {...props} />
      {!categories.includes(props.value) && suggestions.length > 0 && (
        <ChipGroup label="Categories in use" role="radiogroup" isScrollable>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((category) => (
            <Chip
              key={category}
              role="radio"
              label={category}
              isSelected={false}
              onPress={() => props.onChangeText(category)}
            />
          ))}
        </ChipGroup>
      )}
    </Stack>
  );
}
