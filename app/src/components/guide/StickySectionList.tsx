import { SectionList } from 'react-native';
import { StickyHeading } from './StickyHeading';
import type { StickySectionListProps } from './stickySectionTypes';

export function StickySectionList<Item extends { id: string }>({
  renderItem,
  placeholder,
  ...listProps
}: StickySectionListProps<Item>) {
  return (
    <SectionList
      {...listProps}
      stickySectionHeadersEnabled
      windowSize={7}
      renderSectionHeader={({ section }) => <StickyHeading title={section.title} caption={section.caption} />}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={placeholder}
    />
  );
}
