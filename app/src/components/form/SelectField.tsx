import { useId, useState } from 'react';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Field, type FieldProps, useControlStyles } from './Field';
import { OptionDialog, type SelectOption } from './OptionDialog';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...fieldProps
}: SelectFieldProps<Value>) {
  const styles = useControlStyles();
  const [isOpen, setIsOpen] = useState(false);
  const descriptionId = useId();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field {...fieldProps} descriptionId={descriptionId}>
      <Touchable
        aria-label={`${fieldProps.label}: ${selectedLabel ?? placeholder}`}
        aria-describedby={descriptionId}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
        style={[styles.box, styles.row, !!fieldProps.error && styles.invalid]}
      >
        <Text fill color={selectedLabel ? 'text' : 'placeholderText'}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
