import type { ListName } from '@fingerpost/domain/lists/names';
import { Card } from '@/components/base/Card';
import { Grid } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { useNavigate } from '@/hooks/useNavigate';
import type { ScreenTarget } from '@/navigation/screenTable';
import { useBreakpoints } from '@/styles';

const STEPS: { list: ListName; title: string; subtitle: string; target?: ScreenTarget }[] = [
  { list: 'contacts', title: 'Add council contacts', subtitle: 'Include the after-hours line.' },
  { list: 'businesses', title: 'Add businesses', subtitle: 'One at a time, or from a spreadsheet.' },
  { list: 'services', title: 'Add community services', subtitle: 'One at a time, or from a spreadsheet.' },
  { list: 'events', title: 'Add events', subtitle: 'One at a time, or from a calendar file.' },
  { list: 'car-parks', title: 'Add car parks', subtitle: 'Then match them to your counters.' },
  { list: 'grounds', title: 'Add sports grounds', subtitle: 'So that you can close them in the wet.' },
  {
    list: 'collection-dates',
    title: 'Set collection dates',
    subtitle: 'Residents can then book a cleanup.',
    target: ['StaffCollectionDates'],
  },
];

/** Lists what a new install still lacks, and disappears once everything is filled in. */
export function SetupChecklist({ emptyLists }: { emptyLists: ListName[] }) {
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  const remainingSteps = STEPS.filter(({ list }) => emptyLists.includes(list));
  if (remainingSteps.length === 0) return null;
  return (
    <Card title={`Still to fill in: ${remainingSteps.length} of ${STEPS.length}`}>
      <Grid columns={isPhone ? 1 : 2} gap="md">
        {remainingSteps.map(({ list, target = ['StaffList', { list }], ...row }) => (
          <ListRow key={list} {...row} icon="plus" tone="info" onPress={() => navigateTo(...target)} />
        ))}
      </Grid>
    </Card>
  );
}
