import { isMissingPin } from '@fingerpost/domain/imports/summary';
import type { ImportListName, ImportRow } from '@fingerpost/domain/records/imports';
import { formatNumber } from '@fingerpost/domain/text';
import { type ReactNode, useMemo, useState } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { EmptyState } from '@/components/base/EmptyState';
import { Stack } from '@/components/base/Layout';
import { Section } from '@/components/base/Section';
import { ScreenList } from '@/components/list/ScreenList';
import { ACTION_BADGES } from './actionBadges';
import { ImportRowCard } from './ImportRowCard';

const ROW_FILTERS: { label: string; includesRow(row: ImportRow): boolean }[] = [
  { label: 'All', includesRow: () => true },
  ...Object.entries(ACTION_BADGES).map(([action, { label }]) => ({
    label,
    includesRow: (row: ImportRow) => row.action === action,
  })),
  { label: 'Needs a pin', includesRow: isMissingPin },
  { label: 'To check', includesRow: (row) => row.notes.length > 0 },
];

function groupRows(rows: ImportRow[]) {
  return ROW_FILTERS.map(({ label, includesRow }) => ({ label, rows: rows.filter(includesRow) })).filter(
    (group) => group.rows.length > 0,
  );
}

interface ImportRowListProps {
  title: string;
  listName: ImportListName;
  rows: ImportRow[];
  /** Scrolls with the list, above its title. */
  header?: ReactNode;
  /** Shown instead of the rows. */
  placeholder?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ImportRowList({ title, listName, rows, header, placeholder, style }: ImportRowListProps) {
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const groups = useMemo(() => groupRows(rows), [rows]);
  const selectedGroup = groups.find(({ label }) => label === selectedLabel) ?? groups[0];

  const filters = selectedGroup ? (
    <ChipGroup label="Rows to show" role="radiogroup" isScrollable>
      {groups.map((group) => (
        <Chip
          key={group.label}
          role="radio"
          label={`${group.label} (${formatNumber(group.rows.length)})`}
          isSelected={group === selectedGroup}
          onPress={() => setSelectedLabel(group.label)}
        />
      ))}
    </ChipGroup>
  ) : (
    <EmptyState
      icon="calendar-blank-outline"
      title="No events in these dates"
      message="Choose other dates to import."
    />
  );

  return (
    <ScreenList
      width="wide"
      style={style}
      items={placeholder ? [] : selectedGroup?.rows}
      getKey={(row) => row.row_number}
      renderItem={(item) => <ImportRowCard listName={listName} row={item} />}
      header={
        <Stack>
          {header}
          {placeholder ?? <Section title={title}>{filters}</Section>}
        </Stack>
      }
    />
  );
}
