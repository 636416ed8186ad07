import type { ImportListName } from '@fingerpost/domain/records/imports';
import { getExportRoute } from '@fingerpost/domain/routes/imports';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { EmptyState } from '@/components/base/EmptyState';
import { Grid } from '@/components/base/Layout';
import { ListRow } from '@/components/base/ListRow';
import { DownloadButton } from '@/components/files/DownloadButton';
import { useBreakpoints } from '@/styles';

const LIST_TEXTS: Record<ImportListName, { files: string; matching: string }> = {
  businesses: {
    files: 'A CSV or Excel file with a name and address for each business.',
    matching: 'A business with the same name and address is updated, never doubled.',
  },
  services: {
    files: 'A CSV or Excel file with a name for each service.',
    matching: 'A service with the same name is updated, never doubled.',
  },
  events: {
    files:
      'A calendar (.ics) from Outlook or Google, or a CSV or Excel file with a title and date for each event.',
    matching: 'An event that is already here is updated, never doubled.',
  },
};

interface ImportIntroductionProps {
  listName: ImportListName;
  onChooseFile(): void;
}

export function ImportIntroduction({ listName, onChooseFile }: ImportIntroductionProps) {
  const { isDesk } = useBreakpoints();
  const { files, matching } = LIST_TEXTS[listName];
  return (
    <Grid columns={isDesk ? 2 : 1} gap="md">
      <Card padding="sm" style={styles.card}>
        <EmptyState icon="file-upload-outline" title="Start from a file you have" message={files}>
          <Button label="Choose a file" icon="folder-open-outline" onPress={onChooseFile} />
        </EmptyState>
      </Card>
      <Card title="How it works" style={styles.card}>
        <ListRow
          icon="eye-outline"
          title="Check it first"
          subtitle="You see what each row will do before anything is saved."
        />
        <ListRow icon="sync" title="Import again any time" subtitle={matching} />
        <ListRow
          icon="shield-check-outline"
          title="Nothing is erased"
          subtitle="Blank cells and missing columns leave what is here alone."
        />
        <DownloadButton
          label="Export the list as a template"
          variant="secondary"
          size="small"
          route={getExportRoute(listName)}
          input={{}}
        />
      </Card>
    </Grid>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
