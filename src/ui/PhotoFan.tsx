import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { radius, type Pastel } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';

export const FAN_SIZE = { width: 240, height: 150 };
const SIDE_SCALE = 0.86;

const getSparklePath = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

interface PhotoFanProps {
  /** Each picture should fill its parent. */
  pictures: Record<'left' | 'right' | 'top', ReactNode>;
  sparkleTone: Pastel;
  scale?: number;
}

/** Three instant photos in a fan. Decoration only. */
export function PhotoFan({ pictures, sparkleTone, scale = 1 }: PhotoFanProps): ReactNode {
  const styles = useStyles();
  const sparkleColor = useTheme().tones[sparkleTone].text;
  // Sizes are multiplied, because a scale transform would blur an SVG picture.
  const frameSize = {
    width: 100 * scale,
    height: 120 * scale,
    padding: 7 * scale,
    paddingBottom: 24 * scale,
  };
  const getSideTransform = (direction: -1 | 1) => [
    { translateX: 52 * scale * direction },
    { translateY: 6 * scale },
    { rotate: `${13 * direction}deg` },
    { scale: SIDE_SCALE },
  ];
  const transforms = { left: getSideTransform(-1), right: getSideTransform(1), top: [] };

  return (
    <View
      aria-hidden
      style={[styles.fan, { width: FAN_SIZE.width * scale, height: FAN_SIZE.height * scale }]}
    >
      <Svg viewBox={`0 0 ${FAN_SIZE.width} ${FAN_SIZE.height}`} style={StyleSheet.absoluteFill}>
        <Path
          d={getSparklePath(16, 18, 10) + getSparklePath(228, 128, 8) + getSparklePath(204, 12, 6)}
          fill={sparkleColor}
          opacity={0.55}
        />
        <Circle cx={12} cy={116} r={3} fill={sparkleColor} opacity={0.4} />
      </Svg>
      {(['left', 'right', 'top'] as const).map((position) => (
        <View key={position} style={[styles.frame, frameSize, { transform: transforms[position] }]}>
          <View style={styles.picture}>{pictures[position]}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  fan: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: theme.cardEdge,
    backgroundColor: theme.floating,
    boxShadow: theme.shadow.card,
  },
  picture: { flex: 1, borderRadius: 10, overflow: 'hidden' },
}));
