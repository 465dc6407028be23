import type { ReactNode } from 'react';
import { FEELINGS, type Feeling } from '@/domain/feelings';
import { useApp } from '@/state/hooks';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Field, useFieldStyles, type FieldProps } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { FeelingFace, feelingInWords } from './FeelingFace';
import { FEELING_LOOKS } from './feelingLooks';

export function FeelingField({
  value,
  onChange,
  ...labels
}: FieldProps<Feeling | null>): ReactNode {
  const styles = useStyles();
  const { box, invalid } = useFieldStyles();
  const { system } = useApp().services;
  return (
    <Field {...labels}>
      <Row
        role="radiogroup"
        aria-label={labels.label}
        gap="none"
        style={[box, styles.row, !!labels.error && invalid]}
      >
        {FEELINGS.map((feeling) => {
          const { label } = FEELING_LOOKS[feeling];
          const selected = feeling === value;
          return (
            <Touchable
              key={feeling}
              role="radio"
              aria-label={feelingInWords(feeling)}
              aria-checked={selected}
              onPress={() => {
                system.haptic('selection');
                onChange(feeling);
              }}
              style={[styles.option, selected && styles.selected]}
            >
              <FeelingFace feeling={feeling} />
              <Text variant="small" soft={!selected} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { paddingHorizontal: space.xs, paddingVertical: space.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field - space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: {
    borderColor: theme.text,
    backgroundColor: theme.control,
    boxShadow: theme.shadow.small,
  },
}));
