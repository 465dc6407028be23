import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApp } from '@/state/hooks';
import { radius, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between the views of one screen. */
export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  const { system } = useApp().services;
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => {
            system.haptic('selection');
            onChange(option.value);
          }}
          style={[styles.segment, option.value === value && styles.selected]}
        >
          <Text variant="label" centered soft={option.value !== value} maxFontSizeMultiplier={1.4}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: theme.tones.neutral.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: theme.control, boxShadow: theme.shadow.small },
}));
