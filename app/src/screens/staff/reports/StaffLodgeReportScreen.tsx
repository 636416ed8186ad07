import { reportActionRoutes } from '@fingerpost/domain/routes/report-actions';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Grid, Stack } from '@/components/base/Layout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { AlreadySentDialog } from '@/components/reports/form/AlreadySentDialog';
import { CategoryCard } from '@/components/reports/form/CategoryCard';
import { DescriptionCard } from '@/components/reports/form/DescriptionCard';
import { LocationCard } from '@/components/reports/form/LocationCard';
import { createReportValues } from '@/components/reports/form/reportValues';
import { Screen } from '@/components/screen/Screen';
import { CallerFields, EMPTY_CALLER } from '@/components/staff/CallerFields';
import { useNavigate } from '@/hooks/useNavigate';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { showToast } from '@/lib/toasts';
import { useBreakpoints } from '@/styles';

export function StaffLodgeReportScreen() {
  const { replaceWith } = useNavigate();
  const { isDesk } = useBreakpoints();
  const [initialValues] = useState(() => ({ ...createReportValues(), caller: EMPTY_CALLER }));
  const { form, createSubmitHandler } = useSchemaForm(reportActionRoutes.lodge.body, initialValues);
  const { isDirty } = useFormState({ control: form.control });
  const { leaveWithoutAsking } = useUnsavedChangesGuard(isDirty);
  const submission = useRouteMutation(reportActionRoutes.lodge);

  function openLodgedReport(): void {
    leaveWithoutAsking(() => replaceWith('StaffReport', { id: form.getValues('id') ?? '' }));
  }

  const submitForm = createSubmitHandler(async (body) => {
    const { reference } = await submission.mutateAsync({ body });
    showToast(`Lodged. The caller’s reference is ${reference}.`);
    openLodgedReport();
  });

  return (
    <Screen
      title="Lodge a report"
      subtitle="For someone who phones or visits"
      appearance="staff"
      width="wide"
    >
      <FormProvider {...form}>
        <Grid columns={isDesk ? 2 : 1} gap="md">
          <Stack>
            <CallerFields control={form.control} />
            <CategoryCard />
          </Stack>
          <Stack>
            <DescriptionCard />
            <LocationCard />
            <SubmitButton control={form.control} label="Lodge report" onPress={submitForm} />
          </Stack>
        </Grid>
        <AlreadySentDialog submission={submission} onKeepFirst={openLodgedReport} onSubmit={submitForm} />
      </FormProvider>
    </Screen>
  );
}
