import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Field, useFieldStyles, type FieldProps } from './Field';

// No `maxLength`: it would cut pasted text, and emoji in half. Too much text gets an error instead.
type TextFieldProps = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'maxLength' | 'style'> & {
    /** Large and spaced out, for a code. */
    code?: boolean;
  };

export function TextField({ hint, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={props.error}>
      <TextBox {...props} />
    </Field>
  );
}

/** The input alone, where its purpose is plain without a visible label. */
export function TextBox({
  label,
  error,
  onChange,
  code,
  ...input
}: Omit<TextFieldProps, 'hint'>): ReactNode {
  const theme = useTheme();
  const field = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={theme.softText}
      // Matches the limits that `Text` sets for the same type sizes.
      maxFontSizeMultiplier={code ? 1.5 : 2}
      {...input}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        field.box,
        styles.text,
        { color: theme.text },
        input.multiline && styles.multiline,
        code && styles.code,
        focused && field.focused,
        !!error && field.invalid,
      ]}
    />
  );
}

// A line height would push a one-line input's text off centre on iOS.
const { lineHeight, ...body } = typeScale.body;

const styles = StyleSheet.create({
  text: body,
  // Beyond maxHeight the text scrolls, so the caret stays above the keyboard on a small phone.
  multiline: { lineHeight, minHeight: 116, maxHeight: 188, textAlignVertical: 'top' },
  code: {
    fontFamily: typeScale.figure.fontFamily,
    fontSize: typeScale.figure.fontSize,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
