import type { ComponentProps, ReactNode } from 'react';
import type { QueryState } from '@/hooks/useRouteQuery';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { ListRow } from '../base/ListRow';
import { QueryView } from '../base/QueryView';
import { Section } from '../base/Section';
import { Skeleton } from '../base/Skeleton';

const PREVIEW_COUNT = 3;

interface PreviewSectionProps<Item> {
  title: string;
  query: QueryState<Item[]>;
  renderItem(item: Item): ReactNode;
  emptyRow: ComponentProps<typeof ListRow>;
  onSeeAll(): void;
}

/** The first few records of a list, with a link to all of them. */
export function PreviewSection<Item>({
  title,
  query,
  renderItem,
  emptyRow,
  onSeeAll,
}: PreviewSectionProps<Item>) {
  return (
    <Section
      title={title}
      action={
        <Button
          label="See all"
          accessibleName={`See all ${title.toLowerCase()}`}
          variant="quiet"
          size="small"
          onPress={onSeeAll}
        />
      }
    >
      <QueryView query={query} skeleton={<Skeleton rowCount={PREVIEW_COUNT} rowHeight={96} />}>
        {(items) =>
          items.length > 0 ? (
            items.slice(0, PREVIEW_COUNT).map(renderItem)
          ) : (
            <Card>
              <ListRow {...emptyRow} />
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
