import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, type ViewProps } from 'react-native';

/** Runs from 0 to 1 once, on mount. With reduced motion it jumps to the end. */
export function useEntrance(duration: number, delay = 0): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      if (reduced) return progress.setValue(1);
      Animated.timing(progress, {
        toValue: 1,
        duration,
        delay,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    });
  }, [progress, duration, delay]);
  return progress;
}

/** Fades in while rising a little. */
export function Appear({
  delay,
  rise = 16,
  style,
  ...rest
}: ViewProps & { delay?: number; rise?: number }): ReactNode {
  const opacity = useEntrance(220, delay);
  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return <Animated.View {...rest} style={[style, { opacity, transform: [{ translateY }] }]} />;
}
