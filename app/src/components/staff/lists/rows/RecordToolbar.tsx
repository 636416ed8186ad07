import { LIST_DESCRIPTIONS } from '@fingerpost/domain/lists/descriptions';
import type { ListName } from '@fingerpost/domain/lists/names';
import { Button } from '@/components/base/Button';
import { Row, Stack } from '@/components/base/Layout';
import { SearchField } from '@/components/form/SearchField';
import { useBreakpoints } from '@/styles';
import type { RecordFilter } from './useRecordFilter';

interface RecordToolbarProps {
  listName: ListName;
  recordFilter: RecordFilter;
  onAdd(): void;
}

export function RecordToolbar({ listName, recordFilter: { query, setQuery }, onAdd }: RecordToolbarProps) {
  const { isPhone } = useBreakpoints();
  const { title, singular } = LIST_DESCRIPTIONS[listName];
  return (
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
  );
}
