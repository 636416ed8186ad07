import type { DateOrder, ImportListName, SpreadsheetLayout } from '@fingerpost/domain/records/imports';
import { Card } from '@/components/base/Card';
import { type Option, SegmentedControl } from '@/components/base/SegmentedControl';
import { Text } from '@/components/base/Text';
import { SelectField } from '@/components/form/SelectField';
import type { ImportOptions } from '@/hooks/useFileImport';
import { ColumnMatchCard } from './ColumnMatchCard';
import { MissingColumnsCard } from './MissingColumnsCard';

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  { value: 'day_first', label: 'Day first' },
  { value: 'month_first', label: 'Month first' },
];

interface SpreadsheetSettingsProps {
  listName: ImportListName;
  layout: SpreadsheetLayout;
  options: ImportOptions;
  onChange(changes: ImportOptions): void;
}

export function SpreadsheetSettings({ listName, layout, options, onChange }: SpreadsheetSettingsProps) {
  // A changed match shows at once, before its preview arrives.
  const fieldKeys = options.columns ?? layout.columns.map(({ field }) => field);
  return (
    <>
      {layout.sheet_names.length > 1 && (
        <Card>
          <SelectField
            label="Sheet"
            options={layout.sheet_names.map((name) => ({ value: name, label: name }))}
            value={options.sheet ?? layout.sheet}
            onChange={(sheet) => onChange({ sheet, columns: undefined, date_order: undefined })}
          />
        </Card>
      )}
      {(layout.has_ambiguous_dates || options.date_order !== undefined) && (
        <Card title="Date order" gap="sm">
          <Text variant="caption">The dates can be read two ways. With the day first, 3/4 is 3 April.</Text>
          <SegmentedControl
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={options.date_order ?? null}
            onChange={(dateOrder) => onChange({ date_order: dateOrder })}
          />
        </Card>
      )}
      <ColumnMatchCard
        listName={listName}
        layout={layout}
        fieldKeys={fieldKeys}
        onChange={(columns) => onChange({ columns })}
      />
      <MissingColumnsCard
        listName={listName}
        fieldKeys={fieldKeys}
        values={options.values ?? {}}
        onChange={(values) => onChange({ values })}
      />
    </>
  );
}
