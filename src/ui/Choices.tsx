import type { ReactNode } from 'react';
import { radius, size, space, type Tone } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Field, type FieldLabels } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  icon?: IconName | undefined;
  tone?: Tone | undefined;
  /** Leave it out for a suggestion, which acts as a button. */
  selected?: boolean;
  onPress(): unknown;
}

export function Pill({ label, icon, tone = 'lilac', selected, onPress }: PillProps): ReactNode {
  const styles = useStyles();
  const { fill, text } = useTheme().tones[tone];
  const shownTone = selected ? tone : undefined;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.pill, selected && { backgroundColor: fill, borderColor: text }]}
    >
      {icon && <Icon name={icon} tone={shownTone} />}
      <Text variant="label" tone={shownTone} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoicesProps<Value> extends FieldLabels {
  options: readonly (Pick<PillProps, 'label' | 'icon' | 'tone'> & { value: Value })[];
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
}

/** One of a few options, all in view. */
export function Choices<Value>({
  options,
  value,
  onChange,
  ...labels
}: ChoicesProps<Value>): ReactNode {
  return (
    <Field {...labels}>
      <Row role="radiogroup" aria-label={labels.label} wrap gap="sm">
        {options.map(({ value: own, ...pill }) => (
          <Pill
            key={String(own)}
            {...pill}
            selected={own === value}
            onPress={() => onChange(own)}
          />
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  pill: {
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.control,
  },
}));
