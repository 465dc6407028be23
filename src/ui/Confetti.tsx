import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { artworkColors } from '@/theme/artwork';
import { useEntrance } from './motion';

const { gold, rose, violet, sky, leaf } = artworkColors;
const COLORS = [gold, rose, violet, sky, leaf];

// Turning by the golden angle spreads the pieces evenly with no pattern to be seen.
const GOLDEN_ANGLE = 2.39996;
const PIECES = Array.from({ length: 30 }, (_, index) => {
  const reach = 30 * Math.sqrt(index + 2);
  return {
    x: Math.cos(index * GOLDEN_ANGLE) * reach,
    y: Math.sin(index * GOLDEN_ANGLE) * reach * 0.7,
    turn: `${(index % 2 ? -1 : 1) * (180 + index * 17)}deg`,
    backgroundColor: COLORS[index % COLORS.length],
  };
});

/** One small burst over its parent, on mount. */
export function Confetti(): ReactNode {
  const progress = useEntrance(2200, 200);
  const opacity = progress.interpolate({
    inputRange: [0, 0.05, 0.9, 1],
    outputRange: [0, 1, 1, 0],
  });
  const between = (outputRange: number[] | string[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <View aria-hidden style={styles.burst}>
      {PIECES.map(({ x, y, turn, backgroundColor }) => {
        const transform = [
          { translateX: between([0, x]) },
          { translateY: between([0, y]) },
          { rotate: between(['0deg', turn]) },
        ];
        return (
          <Animated.View
            key={turn}
            style={[styles.piece, { backgroundColor, opacity, transform }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  burst: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
