import { getToday, toCalendarDate, toClockTime } from '@fingerpost/domain/time/calendar';
import { formatClockTime, formatDate } from '@fingerpost/domain/time/format';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Keyboard, Platform, View } from 'react-native';
import { useVillageTime } from '@/hooks/useVillage';
import { useTheme } from '@/styles';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { useControlStyles } from './Field';

// The values are wall-clock text. A zone without DST passes them through the picker unchanged.
const PICKER_TIME_ZONE = 'UTC';

const MODES = {
  date: {
    icon: 'calendar-blank',
    placeholder: 'Set date',
    toDate: (date: string) => new Date(`${date}T12:00Z`),
    fromDate: toCalendarDate,
    formatValue: (date: string) => formatDate(date, 'shortWithYear'),
  },
  time: {
    icon: 'clock-outline',
    placeholder: 'Set time',
    toDate: (time: string) => new Date(`2000-01-01T${time}Z`),
    fromDate: toClockTime,
    formatValue: formatClockTime,
  },
} as const;

/** A date or time control without a visible label: a dialog on Android, the compact picker on iOS. */
export function DateTimeInput({ mode, label, value, onChange, minDate, isInvalid }: DateTimeInputProps) {
  const styles = useControlStyles();
  const { colors, isDark } = useTheme();
  const today = getToday(useVillageTime());
  const { icon, placeholder, toDate, fromDate, formatValue } = MODES[mode];
  const defaultDate = minDate && minDate > today ? minDate : today;
  const initialValue = value || (mode === 'date' ? defaultDate : '09:00');
  const boxStyle = [styles.box, styles.row, isInvalid && styles.invalid];
  const pickerProps = {
    mode,
    value: toDate(initialValue),
    timeZoneName: PICKER_TIME_ZONE,
    minimumDate: minDate ? new Date(minDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(fromDate(date, PICKER_TIME_ZONE)),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    // The compact picker cannot be empty, so it appears once there is a value.
    else onChange(initialValue);
  }

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={[boxStyle, { paddingHorizontal: 0, justifyContent: 'center' }]}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accessibilityLabel={label}
          accentColor={colors.action}
          themeVariant={isDark ? 'dark' : 'light'}
        />
      </View>
    );
  }

  const text = value ? formatValue(value) : placeholder;
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={openPicker} style={boxStyle}>
      <Text fill color={value ? 'text' : 'placeholderText'}>
        {text}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}
