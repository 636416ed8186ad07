import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Row, Stack } from '@/components/base/Layout';
import { Picture } from '@/components/base/Picture';
import { Field, type FieldProps } from '@/components/form/Field';
import { radius } from '@/styles';
import { PICTURE_RULE, usePictureUpload } from './usePictureUpload';

const PREVIEW_WIDTH = 144;

interface PictureFieldProps extends FieldProps {
  value: string | null;
  onChange(url: string | null): void;
}

export function PictureField({ value, onChange, error, ...fieldProps }: PictureFieldProps) {
  const { choosePicture, isUploading, uploadError } = usePictureUpload(onChange);
  const chooseLabel = value ? 'Replace' : 'Choose';
  return (
    <Field {...fieldProps} hint={PICTURE_RULE} error={uploadError ?? error}>
      <Row wrap gap="md">
        <Picture
          url={value}
          icon="image-outline"
          tone="neutral"
          width={PREVIEW_WIDTH}
          style={styles.preview}
        />
        <Stack gap="sm">
          <Button
            label={chooseLabel}
            accessibleName={`${chooseLabel} picture`}
            icon="image-plus"
            variant="secondary"
            size="small"
            isBusy={isUploading}
            onPress={choosePicture}
          />
          {value !== null && (
            <Button
              label="Remove"
              accessibleName="Remove picture"
              icon="close"
              variant="quiet"
              size="small"
              onPress={() => onChange(null)}
            />
          )}
        </Stack>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_WIDTH, height: 96, borderRadius: radius.control },
});
