import type { DeskReport, ReplyTemplate } from '@fingerpost/domain/records/report-desk';
import type { ReportStatus } from '@fingerpost/domain/records/reports';
import { reportActionRoutes, type ReportUpdate } from '@fingerpost/domain/routes/report-actions';
import { getStaffListRoutes } from '@fingerpost/domain/routes/staff-lists';
import { insertTemplate, listOfferedStatuses } from '@fingerpost/domain/rules/report-replies';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Stack } from '@/components/base/Layout';
import { Field } from '@/components/form/Field';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { REPORT_STATUS_BADGES } from '@/components/reports/reportAppearance';
import { moveFocusTo } from '@/device/focus';
import { useRouteQuery } from '@/hooks/useRouteQuery';
import { TemplateButtons } from './TemplateButtons';
import { useDraftForm } from './useDraftForm';

const TEMPLATE_LIST_ROUTE = getStaffListRoutes('reply-templates').list;

interface ReplyFormProps {
  draftName: string;
  reports: DeskReport[];
  onSend(update: ReportUpdate): Promise<unknown>;
}

function getSubmitLabel(status: ReportStatus | undefined, hasReply: boolean): string {
  if (!status) return 'Send reply';
  const statusName = REPORT_STATUS_BADGES[status].label.toLowerCase();
  return hasReply ? `Send and mark ${statusName}` : `Mark ${statusName}`;
}

export function ReplyForm({ draftName, reports, onSend }: ReplyFormProps) {
  const { data: templates = [] } = useRouteQuery(TEMPLATE_LIST_ROUTE, {});
  const statuses = listOfferedStatuses(reports);
  // A colleague may have moved a report past the status that a draft holds.
  const findOfferedStatus = (status?: ReportStatus) => statuses.find((offered) => offered === status);
  const { form, submitForm } = useDraftForm(
    draftName,
    reportActionRoutes.changeStatus.body,
    { note: '' },
    ({ status, note }) => onSend({ status: findOfferedStatus(status), note }),
  );
  const submitAreaRef = useRef<View>(null);
  const values = useWatch({ control: form.control });
  const chosenStatus = findOfferedStatus(values.status);

  function applyTemplate(template: ReplyTemplate): void {
    form.clearErrors();
    form.setValue('note', insertTemplate(values.note ?? '', template, templates));
    form.setValue('status', template.status ?? undefined);
    // Scrolls the button into view and makes it the next tab stop, without letting a second Enter send.
    if (submitAreaRef.current) moveFocusTo(submitAreaRef.current);
  }

  function toggleStatus(status: ReportStatus): void {
    form.clearErrors();
    form.setValue('status', status === chosenStatus ? undefined : status);
  }

  return (
    <Stack gap="sm">
      <TemplateButtons templates={templates} statuses={statuses} onSelect={applyTemplate} />
      <FormTextField control={form.control} name="note" label="Reply" multiline />
      {statuses.length > 0 && (
        <Field label="New status" isOptional>
          <ChipGroup label="New status">
            {statuses.map((status) => (
              <Chip
                key={status}
                label={REPORT_STATUS_BADGES[status].label}
                icon={REPORT_STATUS_BADGES[status].icon}
                isSelected={status === chosenStatus}
                onPress={() => toggleStatus(status)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <View ref={submitAreaRef} tabIndex={-1}>
        <SubmitButton
          control={form.control}
          label={getSubmitLabel(chosenStatus, Boolean(values.note))}
          icon="send"
          onPress={submitForm}
        />
      </View>
    </Stack>
  );
}
