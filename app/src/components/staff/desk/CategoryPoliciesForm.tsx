import type { CategoryPolicy } from '@fingerpost/domain/records/report-desk';
import { REPORT_CATEGORY_LABELS } from '@fingerpost/domain/records/reports';
import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { StyleSheet } from 'react-native';
import { Callout } from '@/components/base/Callout';
import { Card } from '@/components/base/Card';
import { Grid, Stack } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { FormTextField } from '@/components/form/FormTextField';
import { REPORT_CATEGORY_APPEARANCES } from '@/components/reports/reportAppearance';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { showToast } from '@/lib/toasts';
import { useBreakpoints } from '@/styles';
import { FormNumberField } from '../FormNumberField';
import { FormScreen } from '../FormScreen';
import { useSettingsForm } from '../useSettingsForm';

export const CATEGORY_SCREEN_PROPS = {
  title: 'Report categories',
  subtitle: 'Targets and team mailboxes',
  width: 'wide',
} as const;

export function CategoryPoliciesForm({ policies }: { policies: CategoryPolicy[] }) {
  const { isPhone, isDesk } = useBreakpoints();
  const update = useRouteMutation(reportDeskRoutes.updatePolicies, {
    onSuccess: () => showToast('Categories saved.'),
  });
  const formProps = useSettingsForm({
    schema: reportDeskRoutes.updatePolicies.body,
    storedValues: { policies },
    getVersion: (values) => values.policies.reduce((sum, { version = 0 }) => sum + version, 0),
    async saveValues(values, dirtyFields) {
      // Sending only edited categories lets colleagues edit the others meanwhile.
      const editedPolicies = values.policies.filter((_, index) =>
        Object.values(dirtyFields.policies?.[index] ?? {}).includes(true),
      );
      return { policies: await update.mutateAsync({ body: { policies: editedPolicies } }) };
    },
  });

  return (
    <FormScreen {...CATEGORY_SCREEN_PROPS} {...formProps} submitLabel="Save categories">
      <Callout
        tone="info"
        message="A report that is still open after its target is overdue. The team mailbox is told of each new report."
      />
      <Grid columns={isDesk ? 3 : isPhone ? 1 : 2}>
        {policies.map(({ category }, index) => (
          <Card key={category} style={styles.card}>
            <Stack gap="sm" role="group" aria-label={REPORT_CATEGORY_LABELS[category]}>
              <ListRow title={REPORT_CATEGORY_LABELS[category]} {...REPORT_CATEGORY_APPEARANCES[category]} />
              <FormNumberField
                control={formProps.control}
                name={`policies.${index}.target_days`}
                label="Target in days"
                placeholder="No target"
              />
              <FormTextField
                control={formProps.control}
                name={`policies.${index}.team_email`}
                label="Team mailbox"
                placeholder="No mailbox"
                inputMode="email"
              />
            </Stack>
          </Card>
        ))}
      </Grid>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
