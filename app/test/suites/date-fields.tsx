import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField } from '@/components/form/DateField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { NumberField } from '@/components/form/NumberField';
import { renderScreen } from '../support/renderScreen';

const openAndroidDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
const onChange = jest.fn();

// Saturday 27 March 2027 at 9 am in the village, a week before its clocks go back.
const StartField = () => (
  <DateTimeField label="Starts" isOptional value="2027-03-26T22:00:00.000Z" onChange={onChange} />
);

/** Returns the platform's picker, whose values are wall-clock readings such as `2027-03-27T09:00`. */
async function openPicker(label) {
  if (Platform.OS === 'android')
    await userEvent.press(screen.getByRole('button', { name: new RegExp(label) }));
  const dialog = openAndroidDialog.mock.lastCall?.[0];
  const { timeZoneName, value, date = value } = dialog ?? screen.getByLabelText(label).props;
  expect(timeZoneName).toBe('UTC');
  return {
    reading: new Date(date).toISOString(),
    async selectReading(reading) {
      const timestamp = Date.parse(`${reading}Z`);
      if (dialog) await act(async () => dialog.onValueChange({}, new Date(timestamp)));
      else fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
    },
  };
}

test.each([
  ['Starts, date', '2027-03-27T'],
  ['Starts, time', 'T09:00'],
])('"%s" opens at the village’s reading', async (label, expectedReading) => {
  await renderScreen(StartField);

  expect((await openPicker(label)).reading).toContain(expectedReading);
});

test('a date after a clock change keeps the wall-clock time', async () => {
  await renderScreen(StartField);

  await (await openPicker('Starts, date')).selectReading('2027-04-10T12:00');

  expect(onChange).toHaveBeenCalledWith('2027-04-09T23:00:00.000Z');
});

test('a time is read in the village’s zone', async () => {
  await renderScreen(StartField);

  await (await openPicker('Starts, time')).selectReading('2000-01-01T18:30');

  expect(onChange).toHaveBeenCalledWith('2027-03-27T07:30:00.000Z');
});

test('an optional value can be cleared', async () => {
  await renderScreen(StartField);

  await userEvent.press(screen.getByRole('button', { name: 'Clear Starts' }));

  expect(onChange).toHaveBeenCalledWith(null);
});

test('an empty date starts at a future minimum', async () => {
  await renderScreen(() => <DateField label="Until" value={null} minDate="2098-05-01" onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Until: Set date' }));

  if (Platform.OS === 'ios') expect(onChange).toHaveBeenCalledWith('2098-05-01');
  else expect(openAndroidDialog.mock.lastCall[0].value).toEqual(new Date('2098-05-01T12:00Z'));
});

test.each([
  ['1,200', 1200],
  [' ', null],
  ['1,5', NaN],
])('a number field reads "%s" as %s', async (text, expectedValue) => {
  await renderScreen(() => <NumberField label="Capacity" value={5} onChange={onChange} />);

  fireEvent.changeText(screen.getByLabelText('Capacity'), text);

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
