import { DESCRIPTION_LENGTH, type NewReportInput } from '@fingerpost/domain/routes/reports';
import { formatNumber } from '@fingerpost/domain/text';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../base/Card';
import { Text } from '../../base/Text';
import { FormTextField } from '../../form/FormTextField';

export function DescriptionCard() {
  const { control } = useFormContext<NewReportInput>();
  const length = useWatch({ control, name: 'description' }).trim().length;
  return (
    <Card title="What is wrong?" gap="sm">
      {/* No `maxLength`, which would silently cut pasted text. */}
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="How big is it, and is it in anyone’s way?"
        multiline
      />
      <Text variant="caption" align="right" color={length > DESCRIPTION_LENGTH.max ? 'danger' : 'mutedText'}>
        {formatNumber(length)} / {formatNumber(DESCRIPTION_LENGTH.max)} characters
      </Text>
    </Card>
  );
}
