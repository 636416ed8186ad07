import { resolveDateRange } from '@fingerpost/domain/imports/date-range';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/base/SegmentedControl';
import { Skeleton } from '@/components/base/Skeleton';
import { getColumnStyle, getScrollProps } from '@/components/screen/Screen';
import { SplitView } from '@/components/screen/SplitView';
import type { FileImport } from '@/hooks/useFileImport';
import { useVillageTime } from '@/hooks/useVillage';
import { spacing, useBreakpoints } from '@/styles';
import { CalendarRangeCard } from './CalendarRangeCard';
import { ImportRowList } from './ImportRowList';
import { PreviewError } from './PreviewError';
import { SpreadsheetSettings } from './SpreadsheetSettings';

const PANE_OPTIONS = [
  { value: 'columns', label: 'Columns' },
  { value: 'rows', label: 'Preview' },
] as const;

export function ImportPreview({ fileImport }: { fileImport: FileImport }) {
  const { isDesk } = useBreakpoints();
  const time = useVillageTime();
  const [pane, setPane] = useState<'columns' | 'rows'>('columns');
  const { listName, file, preview, previewError, retryPreview, options, changeOptions } = fileImport;
  const error = previewError && <PreviewError error={previewError} onRetry={retryPreview} />;
  const placeholder = error ?? (preview ? undefined : <Skeleton />);
  // A calendar that is past the limit has no preview, but still needs its date range.
  const isCalendar = preview
    ? Boolean(preview.calendar)
    : listName === 'events' && /\.ics$/i.test(file?.name ?? '');
  const scrollProps = getScrollProps([], 'wide', { gap: spacing.md });
  if (!preview && !isCalendar) return <ScrollView {...scrollProps}>{placeholder}</ScrollView>;

  const settings = preview?.spreadsheet ? (
    <SpreadsheetSettings
      listName={listName}
      layout={preview.spreadsheet}
      options={options}
      onChange={changeOptions}
    />
  ) : (
    <CalendarRangeCard range={resolveDateRange(options, time)} onChange={changeOptions} />
  );
  const settingsPane = (
    <ScrollView {...scrollProps}>
      {!isDesk && error}
      {settings}
    </ScrollView>
  );
  const listProps = { title: 'Preview', listName, rows: preview?.rows ?? [], placeholder };

  if (!isDesk && isCalendar) return <ImportRowList {...listProps} header={settings} />;
  if (!isDesk) {
    return (
      <>
        <View style={[getColumnStyle('wide'), styles.paneSwitch]}>
          <SegmentedControl label="Show" options={PANE_OPTIONS} value={pane} onChange={setPane} />
        </View>
        {pane === 'columns' ? settingsPane : <ImportRowList {...listProps} />}
      </>
    );
  }
  return <SplitView list={settingsPane} detail={<ImportRowList {...listProps} style={styles.deskList} />} />;
}

const styles = StyleSheet.create({
  paneSwitch: { paddingTop: spacing.sm },
  // The list has its own padding, which replaces the pane's.
  deskList: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
