import type { CollectionDate } from '@fingerpost/domain/records/bookings';
import { formatCount } from '@fingerpost/domain/text';
import { getToday } from '@fingerpost/domain/time/calendar';
import { formatDate } from '@fingerpost/domain/time/format';
import { useState } from 'react';
import { usePublicList } from '@/hooks/usePublicList';
import { useVillageTime } from '@/hooks/useVillage';
import { useBreakpoints } from '@/styles';
import { Button } from '../../base/Button';
import { DateBlock } from '../../base/DateBlock';
import { EmptyState } from '../../base/EmptyState';
import { Grid } from '../../base/Layout';
import { QueryView } from '../../base/QueryView';
import { Skeleton } from '../../base/Skeleton';
import { ContactCouncilButton } from '../../contact/ContactCouncilButton';
import { ChoiceGroup } from '../../form/ChoiceGroup';
import { ChoiceCard } from './ChoiceCard';
import { useBookingField } from './useBookingField';

const DATES_PER_PAGE = 4;

function NoDatesAvailable() {
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title="No collection dates available"
      message="Check again in a few days, or ask the council when more will open."
    >
      <ContactCouncilButton />
    </EmptyState>
  );
}

function DateCards({ dates }: { dates: CollectionDate[] }) {
  const { ref, value, onChange, error } = useBookingField('collection_date_id');
  const { isPhone } = useBreakpoints();
  const currentYear = getToday(useVillageTime()).slice(0, 4);
  const [shownCount, setShownCount] = useState(() =>
    Math.max(DATES_PER_PAGE, dates.findIndex(({ id }) => id === value) + 1),
  );

  return (
    <>
      <ChoiceGroup label="Collection date" error={error}>
        <Grid columns={isPhone ? 1 : 2}>
          {dates.slice(0, shownCount).map(({ id, date, slots, booked }, index) => (
            <ChoiceCard
              key={id}
              ref={index === 0 ? ref : undefined}
              title={
                formatDate(date, 'weekday') + (date.startsWith(currentYear) ? '' : `, ${date.slice(0, 4)}`)
              }
              accessibleTitle={formatDate(date, 'full')}
              description={`${formatCount(slots - booked, 'place')} left`}
              picture={<DateBlock date={date} />}
              isSelected={id === value}
              onSelect={() => onChange(id)}
            />
          ))}
        </Grid>
      </ChoiceGroup>
      {dates.length > shownCount && (
        <Button
          label="Show later dates"
          icon="chevron-down"
          variant="quiet"
          size="small"
          onPress={() => setShownCount(2 * shownCount)}
        />
      )}
    </>
  );
}

export function DateChoices() {
  return (
    <QueryView query={usePublicList('collection-dates')} skeleton={<Skeleton rowCount={2} rowHeight={82} />}>
      {(dates) => (dates.length > 0 ? <DateCards dates={dates} /> : <NoDatesAvailable />)}
    </QueryView>
  );
}
