import { useState } from 'react';
import { Chip } from '@/components/base/Chip';
import { OptionDialog, type SelectOption } from '@/components/form/OptionDialog';

interface FilterMenuProps<Value> {
  title: string;
  /** The first option is the default. */
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function FilterMenu<Value>({ title, options, value, onChange }: FilterMenuProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        label={value && selectedOption ? `${title}: ${selectedOption.label}` : title}
        isSelected={selectedOption !== options[0]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionDialog
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
