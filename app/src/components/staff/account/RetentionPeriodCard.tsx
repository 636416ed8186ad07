import { formatRetentionPeriod } from '@fingerpost/domain/rules/retention';
import { Card } from '@/components/base/Card';
import { Chip, ChipGroup } from '@/components/base/Chip';
import { Text } from '@/components/base/Text';

const MONTH_OPTIONS = [null, 3, 6, 12, 24, 60, 84, 120];

interface RetentionPeriodCardProps {
  months: number | null;
  onChange(months: number | null): void;
}

export function RetentionPeriodCard({ months, onChange }: RetentionPeriodCardProps) {
  return (
    <Card title="Remove personal details after" gap="sm">
      <Text variant="caption">
        Counted from the day a report is closed, or a cleanup’s collection date. Check your record-keeping
        obligations first.
      </Text>
      <ChipGroup label="Retention period" role="radiogroup">
        {MONTH_OPTIONS.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={option === null ? 'Never' : formatRetentionPeriod(option)}
            isSelected={option === months}
            onPress={() => onChange(option)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
