import type { ResidentReport } from '@fingerpost/domain/records/reports';
import { newReportSchema, reportRoutes } from '@fingerpost/domain/routes/reports';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { useDraft } from '@/hooks/useDraft';
import { useDraftPhoto } from '@/hooks/useDraftPhoto';
import { useNavigate } from '@/hooks/useNavigate';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { showToast } from '@/lib/toasts';
import { createReportValues, type ReportValues } from './reportValues';

export interface ReportFormProps {
  draftName: string;
  /** Its query has loaded. */
  draft: ReturnType<typeof useDraft<ReportValues>>;
  previousReport?: ResidentReport;
}

/** The state of a resident's new report, which is kept as a draft until the server has confirmed it. */
export function useReportForm({
  draftName,
  draft: { query, saveDraft, deleteDraft },
  previousReport,
}: ReportFormProps) {
  const navigation = useNavigation();
  const { replaceWith } = useNavigate();
  const { requestPush } = usePushRegistration();
  const [initialValues] = useState(() => query.data ?? createReportValues(previousReport));
  const { form, createSubmitHandler } = useSchemaForm(newReportSchema, initialValues);
  const draftPhoto = useDraftPhoto(draftName);
  const submission = useRouteMutation(reportRoutes.create);

  useEffect(() => form.watch((values) => void saveDraft(values)).unsubscribe, [form, saveDraft]);

  async function deleteDraftWithPhoto(): Promise<void> {
    await draftPhoto.replacePhoto(null);
    await deleteDraft();
  }

  /** Ends the form once the council knows of the issue. */
  async function finishForm(message: string): Promise<void> {
    await deleteDraftWithPhoto();
    showToast(message);
    // The person may have moved to another screen during a slow upload.
    if (navigation.isFocused()) replaceWith('MyReports');
    void requestPush();
  }

  async function restartForm(): Promise<void> {
    await deleteDraftWithPhoto();
    await query.refetch();
  }

  const submitForm = createSubmitHandler(async (body) => {
    const { reference } = await submission.mutateAsync({ body, file: draftPhoto.photo?.file });
    await finishForm(`Report ${reference} sent. Thank you.`);
  });

  return { form, draftPhoto, submission, submitForm, finishForm, restartForm };
}
