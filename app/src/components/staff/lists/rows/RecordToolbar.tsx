import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import type { ListName } from '@fingerpost/domain/lists/names';
import { formatNumber } from '@fingerpost/domain/text';
import { Button } from '@/components/base/Button';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Row, Stack } from '@/components/base/Layout';
import { SearchField } from '@/components/form/SearchField';
import { useBreakpoints } from '@/styles';
import { HIDDEN_REASONS } from '../listAppearance';
import type { RecordFilter, VisibilityFilter } from './useRecordFilter';

const FILTERS = Object.entries({
  all: { label: 'All' },
  showing: { label: 'Showing' },
  ...HIDDEN_REASONS,
}) as [VisibilityFilter, { label: string }][];

interface RecordToolbarProps {
  listName: ListName;
  recordFilter: RecordFilter;
  onAdd(): void;
}

export function RecordToolbar({ listName, recordFilter, onAdd }: RecordToolbarProps) {
  const { isPhone } = useBreakpoints();
  const { title, singular } = LIST_DESCRIPTIONS[listName];
  const { groups, filter, setFilter, query, setQuery } = recordFilter;
  const hasHiddenRecords = Object.keys(groups).some((name) => name in HIDDEN_REASONS);
  return (
    <>
      <Row>
        <Stack fill>
          <SearchField
            label={`Search ${title.toLowerCase()}`}
            placeholder="Search"
            value={query}
            onChangeText={setQuery}
          />
        </Stack>
        <Button
          label={isPhone ? 'Add' : `Add ${singular}`}
          accessibleName={`Add ${singular}`}
          icon="plus"
          onPress={onAdd}
        />
      </Row>
      {hasHiddenRecords && (
        <ChipGroup label="Filter" role="radiogroup" isScrollable>
          {FILTERS.map(
            ([name, { label }]) =>
              groups[name] && (
                <Chip
                  key={name}
                  role="radio"
                  label={`${label} ${formatNumber(groups[name].length)}`}
                  isSelected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ),
          )}
        </ChipGroup>
      )}
    </>
  );
}
