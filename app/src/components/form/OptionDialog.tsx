import { normalizeText } from '@fingerpost/domain/text';
import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../base/Dialog';
import { Text } from '../base/Text';
import { Checkbox } from './Checkbox';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_COUNT = 10;
const MAX_SHOWN_COUNT = 50;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionDialogProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Picks one option and closes. A long list gets a search box. */
export function OptionDialog<Value>({ title, options, value, onSelect, onClose }: OptionDialogProps<Value>) {
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeText(query);
  const matches = options.filter(({ label, description = '' }) =>
    normalizeText(`${label} ${description}`).includes(normalizedQuery),
  );

  function selectOption(option: SelectOption<Value>): void {
    onClose();
    onSelect(option.value);
  }

  return (
    <Dialog title={title} onClose={onClose}>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search this list" value={query} onChangeText={setQuery} />
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, MAX_SHOWN_COUNT).map((option, index) => (
          <Checkbox
            key={index}
            role="radio"
            isSelectionManual
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onChange={() => selectOption(option)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="mutedText">
          {query ? 'Nothing matches that.' : 'There is nothing to choose from yet.'}
        </Text>
      )}
      {matches.length > MAX_SHOWN_COUNT && (
        <Text variant="caption">Showing the first {MAX_SHOWN_COUNT}. Search to find others.</Text>
      )}
    </Dialog>
  );
}
