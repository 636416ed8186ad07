import { retentionRoutes } from '@fingerpost/domain/routes/retention';
import { formatRetentionPeriod } from '@fingerpost/domain/rules/retention';
import { useState } from 'react';
import { Button } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { QueryView } from '@/components/base/QueryView';
import { Screen } from '@/components/screen/Screen';
import { RetentionFigures } from '@/components/staff/account/RetentionFigures';
import { RetentionPeriodCard } from '@/components/staff/account/RetentionPeriodCard';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { useVillage } from '@/hooks/useVillage';
import { requestConfirmation } from '@/lib/confirmation';
import { showErrorToast, showToast } from '@/lib/toasts';

function confirmPeriod(months: number): Promise<boolean> {
  return requestConfirmation({
    title: `Remove details after ${formatRetentionPeriod(months)}?`,
    message:
      'The records shown lose their details within a day, and others as they reach that age. Removed details cannot be brought back.',
    confirmLabel: 'Start removing',
    isDestructive: true,
  });
}

export function StaffRetentionScreen() {
  const { retention_months: savedMonths, version } = useVillage();
  const [choice, setChoice] = useState<{ months: number | null }>();
  const months = choice ? choice.months : savedMonths;
  const preview = useRouteQuery(
    retentionRoutes.preview,
    { query: { months: String(months) } },
    { enabled: months !== null },
  );
  const save = useRouteMutation(retentionRoutes.update, {
    onSuccess: () => showToast('The retention period is saved.'),
    onError: showErrorToast,
  });

  async function savePeriod(): Promise<void> {
    if (months === null || (await confirmPeriod(months)))
      save.mutate({ body: { retention_months: months, version } });
  }

  return (
    <Screen
      title="Data retention"
      subtitle={
        savedMonths ? `Details are removed after ${formatRetentionPeriod(savedMonths)}` : 'No period is set'
      }
      appearance="staff"
      queries={months === null ? [] : [preview]}
      footer={
        months !== savedMonths && (
          <Button
            label="Save period"
            icon="check"
            isBusy={save.isPending}
            disabled={months !== null && !preview.data}
            onPress={savePeriod}
          />
        )
      }
    >
      <RetentionPeriodCard months={months} onChange={(chosenMonths) => setChoice({ months: chosenMonths })} />
      {months === null ? (
        <Callout
          tone="info"
          message="Without a period, details are kept until a resident deletes their account. Choose one to see what it would remove. Nothing changes until you save."
        />
      ) : (
        <QueryView query={preview}>{(figures) => <RetentionFigures preview={figures} />}</QueryView>
      )}
    </Screen>
  );
}
