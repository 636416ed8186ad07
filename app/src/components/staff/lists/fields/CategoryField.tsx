import type { ListName } from '@fingerpost/domain/lists/names';
import { normalizeText } from '@fingerpost/domain/text';
import { useMemo } from 'react';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Stack } from '@/components/base/Layout';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { type ListRecord, useStaffList } from '../useStaffList';

const MAX_SUGGESTION_COUNT = 12;

function listCategoriesByUse(records: ListRecord[]): string[] {
  const counts = new Map<string, number>();
  for (const record of records) {
    if ('category' in record) counts.set(record.category, (counts.get(record.category) ?? 0) + 1);
  }
  return [...counts].sort(([, first], [, second]) => second - first).map(([category]) => category);
}

interface CategoryFieldProps extends TextFieldProps {
  listName: ListName;
  value: string;
  onChangeText(text: string): void;
}

/** Suggests the categories in use and adopts their spelling, so that "cafes" does not split "Cafés". */
export function CategoryField({ listName, ...props }: CategoryFieldProps) {
  const records = useStaffList(listName).data;
  const categories = useMemo(() => listCategoriesByUse(records ?? []), [records]);
  const typedText = normalizeText(props.value);
  const existingCategory = categories.find((category) => normalizeText(category) === typedText);
  const suggestions = categories.filter((category) => normalizeText(category).includes(typedText));

  return (
    <Stack gap="xs">
      <TextField {...props} onBlur={() => existingCategory && props.onChangeText(existingCategory)} />
      {!existingCategory && suggestions.length > 0 && (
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
