import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { localDay, localMoment, localTime, toInstant } from '@/domain/days';
import type { DateTimeInputProps } from '@/services/device/dateTimeInput';
import { useTheme } from '@/theme/useTheme';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

// The pickers deal in moments. A day travels as its local noon and a time as a time in UTC, so that
// no zone or clock change can move either.
const MODES = {
  date: { current: localDay, toMoment: localMoment, fromMoment: localDay, zone: {} },
  time: {
    current: localTime,
    toMoment: (time: string) => new Date(`2001-01-01T${time}:00Z`),
    fromMoment: (moment: Date) => toInstant(moment).slice(11, 16),
    zone: { timeZoneName: 'UTC' },
  },
};

/** Android's own dialog; on iOS the picker unfolds under the field. */
export function DateTimeInput({
  label,
  mode,
  value,
  valueText,
  onChange,
  max,
  children,
}: DateTimeInputProps): ReactNode {
  const { scheme, tones } = useTheme();
  const [unfolded, setUnfolded] = useState(false);
  const { current, toMoment, fromMoment, zone } = MODES[mode];
  const pickerAt = (shown: string) => ({
    mode,
    value: toMoment(shown),
    ...zone,
    ...(max && { maximumDate: localMoment(max, '23:59') }),
    onValueChange: (_: unknown, moment: Date) => onChange(fromMoment(moment)),
  });

  function open(): void {
    Keyboard.dismiss();
    const shown = value || current(Date.now());
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerAt(shown));
    // iOS reports only a change, so what its picker opens on has to count as chosen.
    if (!value) onChange(shown);
    setUnfolded(!unfolded);
  }

  return (
    <Column gap="sm">
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={open}>
        {children}
      </Touchable>
      {unfolded && value !== '' && (
        <Column align="center" gap="none">
          <DateTimePicker
            {...pickerAt(value)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={tones.lilac.text}
          />
          <Button label="Done" variant="quiet" onPress={() => setUnfolded(false)} />
        </Column>
      )}
    </Column>
  );
}
