import { formatNumber } from '@fingerpost/domain/text';
import { Fragment } from 'react';
import { useNavigate } from '@/hooks/useNavigate';
import type { ScreenTarget } from '@/navigation/screenTable';
import type { Tone } from '@/styles';
import { Button } from '../base/Button';
import { Card, Divider } from '../base/Card';
import type { IconName } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Section } from '../base/Section';

export interface SearchResult {
  title: string;
  subtitle: string | null;
  icon: IconName;
  tone?: Tone;
  target: ScreenTarget;
}

interface SearchResultGroupProps {
  title: string;
  results: SearchResult[];
  hiddenCount?: number;
  onShowMore?(): void;
}

export function SearchResultGroup({ title, results, hiddenCount = 0, onShowMore }: SearchResultGroupProps) {
  const { navigateTo } = useNavigate();
  const showMoreLabel = `Show more (${formatNumber(hiddenCount)})`;
  return (
    <Section title={title}>
      <Card gap="sm">
        {results.map(({ title, subtitle, icon, tone, target }, index) => (
          // Keyed by index, so that a keystroke updates the rows instead of remounting them.
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <ListRow
              title={title}
              subtitle={subtitle}
              icon={icon}
              tone={tone}
              onPress={() => navigateTo(...target)}
            />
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
