import { Picker } from '@react-native-picker/picker';
import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { Field, FieldFace, type FieldProps } from './Field';
import { Touchable } from './Touchable';

interface PickerFieldProps<Value> extends FieldProps<Value> {
  options: readonly { value: Value; label: string }[];
}

/** One of many options, chosen in the system's picker. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  ...labels
}: PickerFieldProps<Value>): ReactNode {
  const theme = useTheme();
  const [wheelShown, setWheelShown] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const text = chosen?.label ?? 'Choose one';
  const face = (
    <FieldFace text={text} icon="chevron-down" isEmpty={!chosen} invalid={!!labels.error} />
  );
  const items = useMemo(
    () => options.map((option) => <Picker.Item key={option.value} {...option} />),
    [options],
  );
  const picker = (
    <Picker
      aria-label={labels.label}
      // The native pickers ignore `aria-label`.
      accessibilityLabel={labels.label}
      prompt={labels.label}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      itemStyle={{ color: theme.text }}
      style={Platform.OS !== 'ios' && styles.invisibleOverlay}
    >
      {items}
    </Picker>
  );
  // iOS draws a wheel in place. Elsewhere the picker is a button that opens a list.
  return (
    <Field {...labels}>
      {Platform.OS === 'ios' ? (
        <>
          <Touchable
            aria-label={`${labels.label}, ${text}`}
            aria-expanded={wheelShown}
            onPress={() => {
              Keyboard.dismiss();
              setWheelShown(!wheelShown);
            }}
          >
            {face}
          </Touchable>
          {wheelShown && picker}
        </>
      ) : (
        <View>
          {face}
          {picker}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  invisibleOverlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
