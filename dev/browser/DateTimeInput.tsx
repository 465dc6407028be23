import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DateTimeInputProps } from '@/services/device/dateTimeInput';
import { radius, space, typeScale } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** The browser's own input lies unseen over the kit's field, and shows while it is typed into. */
export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  max,
  children,
}: DateTimeInputProps): ReactNode {
  const theme = useTheme();
  const [typing, setTyping] = useState(false);
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        max={mode === 'date' ? (max ?? '9999-12-31') : undefined}
        onChange={({ target }) => onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: typing ? 1 : 0,
          cursor: 'pointer',
          padding: `0 ${space.lg}px`,
          border: `1px solid ${theme.text}`,
          borderRadius: radius.field,
          outline: 'none',
          background: theme.floating,
          color: theme.text,
          colorScheme: theme.scheme,
          font: `${typeScale.body.fontSize}px ${typeScale.body.fontFamily}`,
        }}
      />
    </View>
  );
}
