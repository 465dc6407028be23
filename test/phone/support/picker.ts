import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** What the date or time picker that is open was given. */
export const openPicker = () =>
  Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
