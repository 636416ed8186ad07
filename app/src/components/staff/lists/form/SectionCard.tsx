import { getListFields } from '@fingerpost/domain/lists/descriptions';
import { Fragment } from 'react';
import { Card } from '@/components/base/Card';
import { EventDatesField } from '../fields/EventDatesField';
import { FieldControl } from '../fields/FieldControl';
import { PinField } from '../fields/PinField';
import { ConflictNote } from './ConflictNote';
import type { FormSection } from './formLayouts';
import type { RecordEditor } from './useRecordEditor';

export function SectionCard({
  editor,
  section: [title, keys],
}: {
  editor: RecordEditor;
  section: FormSection;
}) {
  const { listName, form, groups, contestedValues } = editor;
  const fields = new Map(getListFields(listName));

  function renderControl(key: string) {
    const field = fields.get(key);
    if (key === 'lat') return <PinField control={form.control} />;
    if (key === 'starts_at' && listName === 'events') return <EventDatesField control={form.control} />;
    return field && <FieldControl listName={listName} control={form.control} name={key} field={field} />;
  }

  return (
    <Card title={title}>
      {keys.map((key) => {
        const contestedGroup = key in contestedValues && groups.find((group) => group.keys[0] === key);
        return (
          <Fragment key={key}>
            {renderControl(key)}
            {contestedGroup && <ConflictNote editor={editor} group={contestedGroup} />}
          </Fragment>
        );
      })}
    </Card>
  );
}
