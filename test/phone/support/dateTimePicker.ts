import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Returns the props of the open date or time picker. */
export function getPickerProps() {
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}
