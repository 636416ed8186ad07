import { countActions, formatRecordCount } from '@fingerpost/domain/imports/summary';
import { formatCount } from '@fingerpost/domain/text';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/base/Button';
import { Callout } from '@/components/base/Callout';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Layout';
import { StatusText } from '@/components/base/StatusText';
import type { FileImport } from '@/hooks/useFileImport';
import { useIsOnline } from '@/hooks/useIsOnline';
import { NetworkError } from '@/lib/apiErrors';
import { spacing, useBreakpoints } from '@/styles';
import { ProgressBar } from './ProgressBar';

function describeStatus(
  { isApplying, applyError, isPreviewOutdated, previewError }: FileImport,
  writeCount: number,
  skipCount: number,
): string {
  if (isApplying) return `Saving ${formatCount(writeCount, 'row')}. Either every row is saved or none is.`;
  if (isPreviewOutdated) return 'Checking the file…';
  if (applyError instanceof NetworkError) return 'We cannot tell whether the import was saved.';
  if (previewError || skipCount === 0) return 'Nothing is saved yet.';
  return `Nothing is saved yet. ${formatCount(skipCount, 'row')} will be skipped.`;
}

export function ImportFooter({ fileImport }: { fileImport: FileImport }) {
  const { listName, preview, previewError, isPreviewOutdated, isApplying, applyError } = fileImport;
  const isOnline = useIsOnline();
  const { isPhone } = useBreakpoints();
  const { create, update, skip } = countActions(preview?.rows ?? []);
  const writeCount = previewError ? 0 : create + update;
  const canImport = writeCount > 0 && !isPreviewOutdated && isOnline;
  const FileButton = isPhone && preview ? IconButton : Button;

  return (
    <Card gap="sm" padding="sm">
      {applyError && (
        <Callout
          role="alert"
          tone="danger"
          message={`${applyError.message} Importing again will not double anything.`}
        />
      )}
      {isApplying && <ProgressBar label="Importing" />}
      <Row wrap justify="flex-end">
        <View style={[styles.status, isPhone && styles.fullWidth]}>
          <StatusText text={describeStatus(fileImport, writeCount, skip)} />
        </View>
        <FileButton
          label="Choose another file"
          icon="folder-open-outline"
          variant="secondary"
          disabled={isApplying}
          onPress={fileImport.chooseFile}
          style={isPhone && !preview && styles.fill}
        />
        {preview && (
          <Button
            label={writeCount > 0 ? `Import ${formatRecordCount(listName, writeCount)}` : 'Nothing to import'}
            isBusy={isApplying}
            disabled={!canImport}
            onPress={fileImport.applyImport}
            style={isPhone && styles.fill}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, paddingHorizontal: spacing.sm },
  fullWidth: { width: '100%' },
  fill: { flex: 1 },
});
