import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, Text } from 'react-native';
import { DateTimeInput } from '@/platform/DateTimeInput';
import { getPickerProps } from './support/dateTimePicker';

function ControlledInput({ initialValue, ...props }) {
  const [value, setValue] = useState(initialValue);
  return (
    <DateTimeInput {...props} label="When" value={value} valueText={value} onChange={setValue}>
      <Text>{value}</Text>
    </DateTimeInput>
  );
}

function openPicker(inputProps) {
  render(<ControlledInput {...inputProps} />);
  fireEvent.press(screen.getByLabelText('When'));
  return getPickerProps();
}

test('an empty field accepts the date that the picker opens on', () => {
  const picker = openPicker({ mode: 'date', initialValue: '' });
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  else act(() => picker.onValueChange({}, picker.value));
  expect(screen.getByText('2027-02-20')).toBeOnTheScreen();
});

test('the max day itself is selectable', () => {
  const picker = openPicker({ mode: 'date', initialValue: '2027-02-20', max: '2027-02-20' });
  expect(picker.value.getTime()).toBeLessThanOrEqual(picker.maximumDate.getTime());
});

test.each([0, 23])('a date reported at hour %i keeps its calendar day', (hour) => {
  const picker = openPicker({ mode: 'date', initialValue: '2026-01-01' });
  act(() => picker.onValueChange({}, new Date(2024, 1, 29, hour)));
  expect(screen.getByText('2024-02-29')).toBeOnTheScreen();
});

test('a time is passed to the picker in UTC', () => {
  const picker = openPicker({ mode: 'time', initialValue: '19:30' });
  expect(picker).toMatchObject({ timeZoneName: 'UTC', value: new Date('2001-01-01T19:30Z') });
});

test('a picked time is read in UTC', () => {
  const picker = openPicker({ mode: 'time', initialValue: '19:30' });
  act(() => picker.onValueChange({}, new Date('2001-01-01T02:30Z')));
  expect(screen.getByText('02:30')).toBeOnTheScreen();
});
