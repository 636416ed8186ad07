import { FormProvider, useFormState } from 'react-hook-form';
import { useBreakpoints } from '@/styles';
import { Callout } from '../../base/Callout';
import { Grid, Stack } from '../../base/Layout';
import { FieldError } from '../../form/Field';
import { SubmitButton } from '../../form/SubmitButton';
import { AfterHoursNotice } from './AfterHoursNotice';
import { AlreadySentDialog } from './AlreadySentDialog';
import { CategoryCard } from './CategoryCard';
import { DescriptionCard } from './DescriptionCard';
import { DraftNotice } from './DraftNotice';
import { LocationCard } from './LocationCard';
import { NearbyReports } from './NearbyReports';
import { PhotoCard } from './PhotoCard';
import { type ReportFormProps, useReportForm } from './useReportForm';

export function ReportForm(props: ReportFormProps) {
  const { draft, previousReport } = props;
  const { isDesk } = useBreakpoints();
  const { form, draftPhoto, submission, submitForm, finishForm, restartForm } = useReportForm(props);
  const { errors } = useFormState({ control: form.control, name: 'previous_report_id' });

  return (
    <FormProvider {...form}>
      <Grid columns={isDesk ? 2 : 1} gap="md">
        <Stack>
          <AfterHoursNotice />
          {previousReport && (
            <Callout
              tone="info"
              icon="link-variant"
              title={`Following up ${previousReport.reference}`}
              message="Tell us what is still wrong. Staff will see both reports."
            >
              <FieldError message={errors.previous_report_id?.message} />
            </Callout>
          )}
          {draft.query.data && <DraftNotice onDiscard={restartForm} />}
          <CategoryCard />
          <DescriptionCard />
          <PhotoCard {...draftPhoto} />
        </Stack>
        <Stack>
          <LocationCard />
          <NearbyReports onFollowed={(reference) => finishForm(`We will keep you posted on ${reference}.`)} />
          <SubmitButton
            control={form.control}
            label="Send report"
            icon="send"
            disabled={draftPhoto.isBusy}
            onPress={submitForm}
          />
        </Stack>
      </Grid>
      <AlreadySentDialog
        submission={submission}
        onKeepFirst={() => finishForm('The council has your report. Thank you.')}
        onSubmit={submitForm}
      />
    </FormProvider>
  );
}
