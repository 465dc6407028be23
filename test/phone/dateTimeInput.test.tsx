import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, Text } from 'react-native';
import { DateTimeInput } from '@/platform/DateTimeInput';
import { openPicker } from './support/picker';

function open(mode, initial, max) {
  function Form() {
    const [value, setValue] = useState(initial);
    return (
      <DateTimeInput {...{ mode, value, max }} label="When" valueText={value} onChange={setValue}>
        <Text>{value}</Text>
      </DateTimeInput>
    );
  }
  render(<Form />);
  fireEvent.press(screen.getByLabelText('When'));
  return openPicker();
}

test('the day that the picker opens on can be chosen', () => {
  const picker = open('date', '', '2027-02-20');
  expect(picker.value <= picker.maximumDate).toBe(true);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  else act(() => picker.onValueChange({}, picker.value));
  expect(screen.getByText('2027-02-20')).toBeOnTheScreen();
});

test.each([0, 23])('a day reported at hour %i stays that day', (hour) => {
  const picker = open('date', '2026-01-01');
  act(() => picker.onValueChange({}, new Date(2024, 1, 29, hour)));
  expect(screen.getByText('2024-02-29')).toBeOnTheScreen();
});

test('a time passes through no zone', () => {
  const picker = open('time', '19:30');
  expect([picker.timeZoneName, picker.value.getUTCHours()]).toEqual(['UTC', 19]);
  act(() => picker.onValueChange({}, new Date('2001-01-01T02:30Z')));
  expect(screen.getByText('02:30')).toBeOnTheScreen();
});
