import type { CategoryPolicy } from '@fingerpost/domain/records/report-desk';
import { REPORT_CATEGORY_LABELS } from '@fingerpost/domain/records/reports';
import { reportDeskRoutes } from '@fingerpost/domain/routes/report-desk';
import { Controller, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Grid, Stack } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { FormTextField } from '@/components/form/FormTextField';
import { NumberField } from '@/components/form/NumberField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { REPORT_CATEGORY_APPEARANCES } from '@/components/reports/reportAppearance';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { ApiError } from '@/lib/apiErrors';
import { showToast } from '@/lib/toasts';
import { useBreakpoints } from '@/styles';

export function CategoryPoliciesForm({ policies }: { policies: CategoryPolicy[] }) {
  const { isPhone, isDesk } = useBreakpoints();
  const { form, createSubmitHandler } = useSchemaForm(reportDeskRoutes.updatePolicies.body, { policies });
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const updatePolicies = useRouteMutation(reportDeskRoutes.updatePolicies);
  const hasConflict =
    updatePolicies.error instanceof ApiError && updatePolicies.error.code === 'version_conflict';
  useUnsavedChangesGuard(isDirty);

  const savePolicies = createSubmitHandler(async (values) => {
    // Sending only edited categories lets colleagues edit the others meanwhile.
    const editedPolicies = values.policies.filter((_, index) =>
      Object.values(dirtyFields.policies?.[index] ?? {}).includes(true),
    );
    form.reset({ policies: await updatePolicies.mutateAsync({ body: { policies: editedPolicies } }) });
    showToast('Categories saved.');
  });

  function loadLatestPolicies(): void {
    form.reset({ policies }, { keepDirtyValues: true });
    updatePolicies.reset();
  }

  return (
    <>
      <Grid columns={isDesk ? 3 : isPhone ? 1 : 2}>
        {policies.map(({ category }, index) => (
          <Card key={category} style={styles.card}>
            <Stack gap="sm" role="group" aria-label={REPORT_CATEGORY_LABELS[category]}>
              <ListRow title={REPORT_CATEGORY_LABELS[category]} {...REPORT_CATEGORY_APPEARANCES[category]} />
              <Controller
                control={form.control}
                name={`policies.${index}.target_days`}
                render={({ field: { ref, value, onChange }, fieldState }) => (
                  <NumberField
                    ref={ref}
                    label="Target in days"
                    placeholder="No target"
                    value={value}
                    onChange={onChange}
                    error={fieldState.error?.message}
                  />
                )}
              />
              <FormTextField
                control={form.control}
                name={`policies.${index}.team_email`}
                label="Team mailbox"
                placeholder="No mailbox"
                inputMode="email"
              />
            </Stack>
          </Card>
        ))}
      </Grid>
      <Stack gap="sm" align={isPhone ? 'stretch' : 'flex-end'}>
        <SubmitButton control={form.control} label="Save changes" icon="check" onPress={savePolicies} />
        {hasConflict && (
          <Button label="Load theirs and keep my edits" variant="secondary" onPress={loadLatestPolicies} />
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
