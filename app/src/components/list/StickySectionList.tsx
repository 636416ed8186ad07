import { SectionList } from 'react-native';
import { getScrollProps } from '../screen/Screen';
import { ListSeparator } from './ListSeparator';
import { StickyHeading } from './StickyHeading';
import type { StickySectionListProps } from './stickySectionTypes';

export function StickySectionList<Item extends { id: string }>({
  queries,
  sections,
  renderItem,
  placeholder,
}: StickySectionListProps<Item>) {
  return (
    <SectionList
      {...getScrollProps(queries, 'wide')}
      sections={sections}
      stickySectionHeadersEnabled
      windowSize={7}
      renderSectionHeader={({ section }) => <StickyHeading title={section.title} caption={section.caption} />}
      renderItem={({ item }) => renderItem(item)}
      ItemSeparatorComponent={ListSeparator}
      SectionSeparatorComponent={ListSeparator}
      ListEmptyComponent={placeholder}
    />
  );
}
