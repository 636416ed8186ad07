import { formatCount, formatNumber } from '@fingerpost/domain/text';
import type { DirectoryState } from '@/hooks/useDirectory';
import type { DirectoryResults } from '@/hooks/useDirectoryResults';
import { Chip, ChipGroup } from '../../base/Chip';
import { Stack } from '../../base/Layout';
import { StatusText } from '../../base/StatusText';
import { NearestFirstChip } from '../../map/NearestFirstChip';

interface DirectoryFiltersProps {
  directory: DirectoryState;
  results: DirectoryResults;
}

function describeResults({ businesses, unknownHoursCount }: DirectoryResults, isOpenOnly: boolean): string {
  if (!isOpenOnly) return formatCount(businesses.length, 'business', 'businesses');
  const openCount = `${formatNumber(businesses.length)} open now`;
  if (unknownHoursCount === 0) return openCount;
  return `${openCount} · ${formatCount(unknownHoursCount, 'more has', 'more have')} no hours listed`;
}

export function DirectoryFilters({ directory, results }: DirectoryFiltersProps) {
  const { filters, nearestFirst, updateFilters } = directory;
  return (
    <Stack gap="xs">
      <ChipGroup label="Filters" isScrollable>
        <Chip
          label="Open now"
          icon="clock-outline"
          isSelected={filters.isOpenOnly}
          onPress={() => updateFilters({ isOpenOnly: !filters.isOpenOnly })}
        />
        <NearestFirstChip nearestFirst={nearestFirst} />
        <Chip
          label="Saved"
          icon="heart-outline"
          isSelected={filters.isSavedOnly}
          onPress={() => updateFilters({ isSavedOnly: !filters.isSavedOnly })}
        />
      </ChipGroup>
      <StatusText text={describeResults(results, filters.isOpenOnly)} />
    </Stack>
  );
}
