import { formatNumber } from '@fingerpost/domain/text';
import { Fragment } from 'react';
import { Button } from '../base/Button';
import { Card, Divider } from '../base/Card';
import { Section } from '../base/Section';
import { type SearchResult, SearchResultRow } from './SearchResultRow';

export interface ResultGroup {
  title: string;
  results: SearchResult[];
  /** The number of matches, when `results` holds only the first of them. */
  matchCount?: number;
  onShowMore?(): void;
}

export function SearchResultGroup({ group }: { group: ResultGroup }) {
  const { title, results, matchCount = 0, onShowMore } = group;
  const hiddenCount = matchCount - results.length;
  const showMoreLabel = `Show more (${formatNumber(hiddenCount)})`;
  return (
    <Section title={title}>
      <Card gap="sm">
        {results.map((result, index) => (
          // Keyed by index, so that a keystroke updates the rows instead of remounting them.
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <SearchResultRow {...result} />
          </Fragment>
        ))}
        {hiddenCount > 0 && onShowMore && (
          <Button
            label={showMoreLabel}
            accessibleName={`${showMoreLabel}: ${title}`}
            variant="tinted"
            size="small"
            onPress={onShowMore}
          />
        )}
      </Card>
    </Section>
  );
}
