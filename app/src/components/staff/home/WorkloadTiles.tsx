import type { overviewRoutes } from '@fingerpost/domain/routes/overview';
import type { ReplyOf } from '@fingerpost/domain/routes/route';
import { formatNumber } from '@fingerpost/domain/text';
import { FigureTile } from '@/components/base/FigureTile';
import type { IconName } from '@/components/base/Icon';
import { Grid } from '@/components/base/Layout';
import { useNavigate } from '@/hooks/useNavigate';
import type { ScreenTarget } from '@/navigation/screenTable';
import { type Tone, useBreakpoints } from '@/styles';
import { buildPinTask, TaskCallout } from '../TaskCallout';

type Workload = ReplyOf<typeof overviewRoutes.getWorkload>;

const TILES: { key: keyof Workload; label: string; icon: IconName; tone: Tone; target: ScreenTarget }[] = [
  {
    key: 'new_reports',
    label: 'New reports',
    icon: 'inbox-arrow-down',
    tone: 'info',
    target: ['StaffReports', { status: 'submitted' }],
  },
  {
    key: 'overdue_reports',
    label: 'Overdue reports',
    icon: 'clock-alert-outline',
    tone: 'danger',
    target: ['StaffReports', { overdue: 'true' }],
  },
  {
    key: 'bookings_to_confirm',
    label: 'Bookings to confirm',
    icon: 'truck-outline',
    tone: 'success',
    target: ['StaffBookings', { status: 'requested' }],
  },
  {
    key: 'phone_calls',
    label: 'To phone',
    icon: 'phone-outgoing-outline',
    tone: 'violet',
    target: ['StaffPhoneCalls'],
  },
];

export function WorkloadTiles({ workload }: { workload: Workload }) {
  const { navigateTo } = useNavigate();
  const { isPhone } = useBreakpoints();
  return (
    <>
      <Grid columns={isPhone ? 2 : 4}>
        {TILES.map(({ key, label, icon, tone, target }) => (
          <FigureTile
            key={key}
            figure={formatNumber(workload[key])}
            label={label}
            icon={icon}
            tone={workload[key] > 0 ? tone : 'neutral'}
            onPress={() => navigateTo(...target)}
          />
        ))}
      </Grid>
      {workload.businesses_without_pin > 0 && (
        <TaskCallout {...buildPinTask(workload.businesses_without_pin)} />
      )}
    </>
  );
}
