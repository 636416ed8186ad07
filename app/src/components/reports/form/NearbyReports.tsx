import type { NearbyReport } from '@fingerpost/domain/records/reports';
import { type NewReportInput, reportRoutes } from '@fingerpost/domain/routes/reports';
import { formatCount } from '@fingerpost/domain/text';
import { formatAge } from '@fingerpost/domain/time/format';
import { keepPreviousData } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillageTime } from '@/hooks/useVillage';
import { showErrorToast } from '@/lib/toasts';
import { Button } from '../../base/Button';
import { Callout } from '../../base/Callout';
import { Card, Divider } from '../../base/Card';
import { IconText } from '../../base/IconText';
import { Stack } from '../../base/Layout';
import { NearestPlace } from '../NearestPlace';
import { ReportHeading } from '../ReportHeading';
import { usePin } from './LocationCard';

const FOLLOW_LABEL = 'That’s it, keep me posted';

interface FollowProps {
  onFollowed(reference: string): void;
}

function NearbyReportRow({ report, onFollowed }: FollowProps & { report: NearbyReport }) {
  const age = formatAge(report.created_at, useVillageTime().now);
  const follow = useRouteMutation(reportRoutes.follow, {
    onSuccess: ({ reference }) => onFollowed(reference),
    onError: showErrorToast,
  });
  return (
    <Stack gap="sm">
      <Divider />
      <ReportHeading
        report={report}
        caption={report.is_own ? `You reported this ${age}` : `Reported ${age}`}
      />
      <NearestPlace lat={report.lat} lng={report.lng} />
      {report.is_followed && <IconText icon="bell-outline" text="You already follow this" />}
      <Button
        label={FOLLOW_LABEL}
        accessibleName={`${FOLLOW_LABEL} on ${report.reference}`}
        icon="bell-plus-outline"
        variant="tinted"
        size="small"
        isBusy={follow.isPending}
        onPress={() => follow.mutate({ id: report.id })}
      />
    </Stack>
  );
}

/** Offers to follow an open report of the form's category near its pin, instead of sending another. */
export function NearbyReports({ onFollowed }: FollowProps) {
  const category = useWatch<NewReportInput, 'category'>({ name: 'category' });
  const pin = usePin();
  // The search only advises, so its failure is not shown and never blocks sending.
  const { data: reports = [] } = useRouteQuery(
    reportRoutes.listNearby,
    { query: { category, lat: null, lng: null, ...pin } },
    { enabled: Boolean(category && pin), placeholderData: keepPreviousData },
  );
  if (reports.length === 0) return null;
  return (
    <Card title="Already reported?" gap="sm">
      <Callout
        role="alert"
        tone="info"
        message={`The council has ${formatCount(reports.length, 'open report')} like this near your pin. If yours is something else, send it below.`}
      />
      {reports.map((report) => (
        <NearbyReportRow key={report.id} report={report} onFollowed={onFollowed} />
      ))}
    </Card>
  );
}
