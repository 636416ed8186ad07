import { Fragment, useState } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '@/styles';
import { Stack } from '../base/Layout';
import { getScrollProps } from '../screen/Screen';
import { ListSentinel } from './ListSentinel';
import { StickyHeading } from './StickyHeading';
import type { StickySection, StickySectionListProps } from './stickySectionTypes';

const BATCH_SIZE = 4;

function truncateSections<Item>(sections: StickySection<Item>[], itemLimit: number): StickySection<Item>[] {
  const shownSections = [];
  let remainingCount = itemLimit;
  for (const section of sections) {
    if (remainingCount <= 0) break;
    shownSections.push(
      section.data.length <= remainingCount
        ? section
        : { ...section, data: section.data.slice(0, remainingCount) },
    );
    remainingCount -= section.data.length;
  }
  return shownSections;
}

function Section<Item extends { id: string }>({
  section,
  renderItem,
}: { section: StickySection<Item> } & Pick<StickySectionListProps<Item>, 'renderItem'>) {
  return (
    <Stack gap="sm">
      <div style={{ position: 'sticky', top: 0, zIndex: 1 }}>
        <StickyHeading title={section.title} caption={section.caption} />
      </div>
      {section.data.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
    </Stack>
  );
}

/** With sticky headers, react-native-web's `SectionList` renders far beyond its window, so this one grows as it scrolls. */
export function StickySectionList<Item extends { id: string }>({
  queries,
  sections,
  renderItem,
  placeholder,
}: StickySectionListProps<Item>) {
  const [itemLimit, setItemLimit] = useState(BATCH_SIZE);
  const itemCount = sections.reduce((total, { data }) => total + data.length, 0);
  return (
    <ScrollView {...getScrollProps(queries, 'wide', { gap: spacing.sm })}>
      {itemCount === 0 && placeholder}
      {truncateSections(sections, itemLimit).map((section) => (
        <Section key={section.title} section={section} renderItem={renderItem} />
      ))}
      {itemLimit < itemCount && (
        <ListSentinel
          key={itemLimit}
          overscan={0.5}
          gap={spacing.sm}
          onApproach={() => setItemLimit(itemLimit + BATCH_SIZE)}
        />
      )}
    </ScrollView>
  );
}
