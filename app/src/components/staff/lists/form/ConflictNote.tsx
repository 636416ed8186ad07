import { getListFields } from '@fingerpost/domain/lists/descriptions';
import { TEXT_KINDS } from '@fingerpost/domain/lists/field';
import {
  type FieldGroup,
  findChangedGroups,
  selectGroupValues,
} from '@fingerpost/domain/lists/record-changes';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import type { RecordEditor } from './useRecordEditor';

/** Offers a colleague's value for a group that both people changed, until the form holds that value. */
export function ConflictNote({ editor, group }: { editor: RecordEditor; group: FieldGroup }) {
  const { listName, form, contestedValues } = editor;
  const myValues = useWatch({ control: form.control });
  const theirValues = selectGroupValues([group], contestedValues);
  if (findChangedGroups(listName, myValues, theirValues).length === 0) return null;

  const [firstKey] = group.keys;
  const isQuotable = getListFields(listName).some(
    ([key, { kind }]) => key === firstKey && (kind === 'integer' || TEXT_KINDS.includes(kind)),
  );
  const theirText = String(theirValues[firstKey] ?? '');

  function applyTheirValues(): void {
    for (const [key, value] of Object.entries(theirValues)) form.setValue(key, value, { shouldDirty: true });
  }

  return (
    <Callout
      tone="warning"
      title="Someone else changed this too"
      message={isQuotable ? (theirText ? `They saved “${theirText}”.` : 'They cleared it.') : undefined}
    >
      <Button
        label="Use theirs"
        accessibleName={`Use theirs for ${group.label}`}
        variant="secondary"
        size="small"
        onPress={applyTheirValues}
        style={{ alignSelf: 'flex-start' }}
      />
    </Callout>
  );
}
