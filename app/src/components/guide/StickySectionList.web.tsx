import { Fragment, useState } from 'react';
import { ScrollView } from 'react-native';
import { Stack } from '../base/Layout';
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

/** Calls `onApproach` when the list's end is within half a window of being visible. */
function EndMarker({ onApproach }: { onApproach(): void }) {
  function observeMarker(marker: HTMLDivElement) {
    const observer = new IntersectionObserver(
      (entries) => entries.some((entry) => entry.isIntersecting) && onApproach(),
    );
    observer.observe(marker);
    return () => observer.disconnect();
  }
  return (
    <div
      ref={observeMarker}
      style={{ position: 'absolute', bottom: 0, width: 1, height: '50vh', pointerEvents: 'none' }}
    />
  );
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
  sections,
  renderItem,
  placeholder,
  ...scrollProps
}: StickySectionListProps<Item>) {
  const [itemLimit, setItemLimit] = useState(BATCH_SIZE);
  const itemCount = sections.reduce((total, { data }) => total + data.length, 0);
  return (
    <ScrollView {...scrollProps}>
      {itemCount === 0 && placeholder}
      {truncateSections(sections, itemLimit).map((section) => (
        <Section key={section.title} section={section} renderItem={renderItem} />
      ))}
      {itemLimit < itemCount && (
        <EndMarker key={itemLimit} onApproach={() => setItemLimit(itemLimit + BATCH_SIZE)} />
      )}
    </ScrollView>
  );
}
