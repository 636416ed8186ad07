import { BOOKING_STATUS_LABELS, BOOKING_STATUSES } from '@fingerpost/domain/records/bookings';
import type { BookingFilter } from '@fingerpost/domain/routes/staff-bookings';
import { useState } from 'react';
import { IconButton } from '@/components/base/Button';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Grid, Row, Stack } from '@/components/base/Layout';
import { DateField } from '@/components/form/DateField';
import { SearchField } from '@/components/form/SearchField';
import { useBreakpoints } from '@/styles';

interface BookingFiltersProps {
  filter: BookingFilter;
  /** Merges into the filter; undefined clears a key. */
  onChange(changes: BookingFilter): void;
}

export function BookingFilters({ filter, onChange }: BookingFiltersProps) {
  const { isCompact } = useBreakpoints();
  const [isRangeOpened, setIsRangeOpened] = useState(false);
  const isRangeShown = isRangeOpened || Boolean(filter.from ?? filter.to);

  function toggleRange(): void {
    setIsRangeOpened(!isRangeShown);
    onChange({ from: undefined, to: undefined });
  }

  return (
    <>
      <Row>
        <Stack fill>
          <SearchField
            label="Reference or address"
            value={filter.q ?? ''}
            onChangeText={(text) => onChange({ q: text || undefined })}
          />
        </Stack>
        <IconButton
          label={isRangeShown ? 'Remove the date range' : 'Filter by date range'}
          icon="calendar-range"
          variant={isRangeShown ? 'primary' : 'tinted'}
          onPress={toggleRange}
        />
      </Row>
      {isRangeShown && (
        <Grid columns={isCompact ? 1 : 2}>
          <DateField
            label="From"
            value={filter.from ?? null}
            onChange={(date) => onChange({ from: date ?? undefined })}
          />
          <DateField
            label="To"
            value={filter.to ?? null}
            onChange={(date) => onChange({ to: date ?? undefined })}
          />
        </Grid>
      )}
      <ChipGroup role="radiogroup" label="Status" isScrollable>
        {[undefined, ...BOOKING_STATUSES].map((status) => (
          <Chip
            key={status ?? 'all'}
            role="radio"
            label={status ? BOOKING_STATUS_LABELS[status] : 'Any status'}
            isSelected={filter.status === status}
            onPress={() => onChange({ status })}
          />
        ))}
      </ChipGroup>
    </>
  );
}
