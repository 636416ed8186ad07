import { type DayPeriod, formatWeekday } from '@fingerpost/domain/rules/opening-periods';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/base/Button';
import { Row, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { Checkbox } from '@/components/form/Checkbox';
import { useFontScale } from '@/styles';
import { CopyHoursDialog } from './CopyHoursDialog';
import { PeriodInputs } from './PeriodInputs';

export const DEFAULT_PERIOD: DayPeriod = { opens: '09:00', closes: '17:00' };
const EMPTY_PERIOD: DayPeriod = { opens: '', closes: '' };
const NAME_WIDTH = 132;

interface DayHoursProps {
  weekday: number;
  periods: DayPeriod[];
  onReplace(weekdays: number[], periods: DayPeriod[]): void;
  /** Puts the times beside the day's name instead of below it. */
  isInline: boolean;
  hasErrors: boolean;
}

export function DayHours({ weekday, periods, onReplace, isInline, hasErrors }: DayHoursProps) {
  const fontScale = useFontScale();
  const [isCopying, setIsCopying] = useState(false);
  const dayName = formatWeekday(weekday);
  const isOpen = periods.length > 0;
  const setPeriods = (nextPeriods: DayPeriod[]) => onReplace([weekday], nextPeriods);

  const periodInputs = periods.map((period, index) => (
    <PeriodInputs
      key={index}
      label={index === 0 ? dayName : `${dayName}, shift ${index + 1}`}
      period={period}
      onChange={(changed) => setPeriods(periods.map((other) => (other === period ? changed : other)))}
      hasErrors={hasErrors}
      action={
        index === 0
          ? {
              icon: 'plus',
              label: `Add more hours on ${dayName}`,
              onPress: () => setPeriods([...periods, EMPTY_PERIOD]),
            }
          : {
              icon: 'close',
              label: `Remove shift ${index + 1} on ${dayName}`,
              onPress: () => setPeriods(periods.filter((other) => other !== period)),
            }
      }
    />
  ));

  return (
    <Stack gap="xs">
      <Row wrap={!isInline} gap="none" align={isOpen ? 'flex-start' : 'center'}>
        <View style={[{ width: NAME_WIDTH * fontScale }, !isInline && styles.name]}>
          <Checkbox
            label={dayName}
            isChecked={isOpen}
            onChange={() => setPeriods(isOpen ? [] : [DEFAULT_PERIOD])}
          />
        </View>
        {isOpen && isInline && (
          <Stack fill gap="xs">
            {periodInputs}
          </Stack>
        )}
        {isOpen ? (
          <IconButton
            label={`Copy ${dayName} to other days`}
            icon="content-copy"
            variant="quiet"
            onPress={() => setIsCopying(true)}
          />
        ) : (
          <Text color="mutedText">Closed</Text>
        )}
      </Row>
      {!isInline && periodInputs}
      {isCopying && (
        <CopyHoursDialog
          weekday={weekday}
          onCopy={(weekdays) => onReplace(weekdays, periods)}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1, maxWidth: '100%' } });
