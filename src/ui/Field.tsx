import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldLabels {
  label: string;
  hint?: string | undefined;
  error?: string | undefined;
}

/** What every field takes. `form.field(name)` gives all of it but the words. */
export interface FieldProps<Value> extends FieldLabels {
  value: Value;
  onChange(value: Value): void;
}

/** A control under its label, with its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldLabels & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.words}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger" style={styles.words}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" soft style={styles.words}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldFaceProps {
  text: string;
  icon: IconName;
  isEmpty: boolean;
  invalid: boolean;
}

/** The box of a field whose value is picked, not typed. */
export function FieldFace({ text, icon, isEmpty, invalid }: FieldFaceProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <View aria-hidden style={[styles.box, styles.face, invalid && styles.invalid]}>
      <Text soft={isEmpty}>{text}</Text>
      <Icon name={icon} soft />
    </View>
  );
}

export const useFieldStyles = themedStyles((theme) => ({
  field: { gap: 6 },
  words: { paddingHorizontal: space.xs },
  box: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.control,
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  focused: { borderColor: theme.text, outlineWidth: 0, outlineStyle: 'solid' },
  invalid: { borderColor: theme.tones.danger.text },
}));
