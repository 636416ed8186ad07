import type { DayPeriod } from '@fingerpost/domain/rules/opening-periods';
import { formatClockTime } from '@fingerpost/domain/time/format';
import { View } from 'react-native';
import { IconButton } from '@/components/base/Button';
import type { IconName } from '@/components/base/Icon';
import { IconText } from '@/components/base/IconText';
import { Row, Stack } from '@/components/base/Layout';
import { DateTimeInput } from '@/components/form/DateTimeInput';
import { FieldError } from '@/components/form/Field';
import { useFontScale } from '@/styles';

const TIME_WIDTH = 122;

interface PeriodInputsProps {
  label: string;
  period: DayPeriod;
  onChange(period: DayPeriod): void;
  action: { label: string; icon: IconName; onPress(): void };
  hasErrors: boolean;
}

export function PeriodInputs({ label, period, onChange, action, hasErrors }: PeriodInputsProps) {
  const fontScale = useFontScale();
  const { opens, closes } = period;
  const isComplete = opens !== '' && closes !== '';
  return (
    <Stack gap="xs">
      <Row gap="none">
        <Row fill wrap gap="xs">
          {(['opens', 'closes'] as const).map((key) => (
            <View key={key} style={{ flexGrow: 1, flexShrink: 1, flexBasis: TIME_WIDTH * fontScale }}>
              <DateTimeInput
                mode="time"
                label={`${label}, ${key}`}
                value={period[key] || null}
                onChange={(time) => onChange({ ...period, [key]: time ?? '' })}
                isInvalid={hasErrors && period[key] === ''}
              />
            </View>
          ))}
        </Row>
        <IconButton {...action} variant="quiet" />
      </Row>
      {isComplete && closes <= opens && (
        <IconText
          icon="weather-night"
          text={closes === opens ? 'Open 24 hours' : `Closes at ${formatClockTime(closes)} the next day`}
        />
      )}
      {hasErrors && !isComplete && <FieldError message="Choose both times." />}
    </Stack>
  );
}
