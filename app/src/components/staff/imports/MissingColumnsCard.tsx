import { getListFields } from '@fingerpost/domain/lists/descriptions';
import type { Field, FieldKind } from '@fingerpost/domain/lists/field';
import type { ImportListName } from '@fingerpost/domain/records/imports';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { OptionDialog } from '@/components/form/OptionDialog';
import { TextField } from '@/components/form/TextField';

const HINTS: Partial<Record<FieldKind, string>> = {
  boolean: 'Yes or no.',
  timestamp: 'Like 13 March 2027 5:30 pm. An end can be just a time.',
  weeklyHours: 'Like Mon-Fri 9am-5pm; Sat 9am-noon.',
};

interface MissingColumnsCardProps {
  listName: ImportListName;
  /** The fields that have a column. */
  fieldKeys: (string | null)[];
  values: Record<string, string>;
  onChange(values: Record<string, string>): void;
}

export function MissingColumnsCard({ listName, fieldKeys, values, onChange }: MissingColumnsCardProps) {
  const [isAdding, setIsAdding] = useState(false);
  const missingFields = getListFields(listName).filter(
    ([key, { kind }]) => !fieldKeys.includes(key) && kind !== 'picture',
  );
  const isShown = ([key, field]: [string, Field]) => field.defaultValue === undefined || key in values;
  const addableFields = missingFields.filter((entry) => !isShown(entry));
  if (missingFields.length === 0) return null;

  return (
    <Card title="Not in the file" gap="sm">
      <Text variant="caption">A value that you enter here is used for every row.</Text>
      {missingFields.filter(isShown).map(([key, { label, kind }]) => (
        <TextField
          key={key}
          label={label}
          hint={HINTS[kind]}
          value={values[key] ?? ''}
          onChangeText={(text) => onChange({ ...values, [key]: text })}
        />
      ))}
      {addableFields.length > 0 && (
        <Button
          label="Fill a missing column"
          icon="plus"
          variant="tinted"
          size="small"
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <OptionDialog
          title="Fill a missing column"
          options={addableFields.map(([key, { label }]) => ({ value: key, label }))}
          onSelect={(key) => onChange({ ...values, [key]: '' })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}
