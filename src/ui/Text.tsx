import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  /** Secondary text. */
  soft?: boolean;
  tone?: Tone | undefined;
  centered?: boolean;
}

// Type that is already large grows less with the system's font size.
const MAX_SCALE: Partial<Record<keyof typeof typeScale, number>> = {
  counter: 1.1,
  longCounter: 1.1,
  title: 1.35,
  figure: 1.5,
};

export function Text({
  variant = 'body',
  soft,
  tone,
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const theme = useTheme();
  const color = tone ? theme.tones[tone].text : soft ? theme.softText : theme.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      {...rest}
      style={[styles.base, styles[variant], centered && styles.centered, { color }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1, maxWidth: '100%' },
  counter: { ...typeScale.counter, fontVariant: ['tabular-nums'] },
  longCounter: { ...typeScale.longCounter, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
