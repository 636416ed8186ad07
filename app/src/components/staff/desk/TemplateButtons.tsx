import type { ReplyTemplate } from '@fingerpost/domain/records/report-desk';
import type { ReportStatus } from '@fingerpost/domain/records/reports';
import { Button } from '@/components/base/Button';
import { Row } from '@/components/base/Layout';
import { Field } from '@/components/form/Field';
import { REPORT_STATUS_BADGES } from '@/components/reports/reportAppearance';

interface TemplateButtonsProps {
  templates: ReplyTemplate[];
  statuses: ReportStatus[];
  onSelect(template: ReplyTemplate): void;
}

/** Shows the templates that set one of `statuses`, in that order, then those that set none. */
export function TemplateButtons({ templates, statuses, onSelect }: TemplateButtonsProps) {
  const offeredTemplates = [...statuses, null].flatMap((status) =>
    templates.filter((template) => template.status === status),
  );
  if (offeredTemplates.length === 0) return null;
  return (
    <Field label="Start from a template">
      <Row wrap role="group" aria-label="Templates">
        {offeredTemplates.map((template) => (
          <Button
            key={template.id}
            label={template.title}
            icon={template.status ? REPORT_STATUS_BADGES[template.status].icon : 'message-text'}
            variant="secondary"
            size="small"
            onPress={() => onSelect(template)}
          />
        ))}
      </Row>
    </Field>
  );
}
