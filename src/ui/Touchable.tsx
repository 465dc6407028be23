import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows that it is pressed. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
