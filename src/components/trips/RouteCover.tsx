import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { pastelFor, radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const WIDTH = 340;
const HEIGHT = 100;
const FAR_HILLS = 'M0 74Q46 40 98 66T196 58T340 50V100H0Z';
const NEAR_HILLS = 'M0 92Q70 62 150 84T340 72V100H0Z';
const ROUTE = 'M50 62C92 14 128 22 160 48S232 88 284 62';
const PIN = 'M286 60c-5 -6 -13 -13 -13 -22a13 13 0 0 1 26 0c0 9 -8 16 -13 22Z';

/** The illustration that replaces the cover photo of a trip that has none. */
export function RouteCover({ tripId }: { tripId: string }): ReactNode {
  const { fill, text } = useTheme().tones[pastelFor(tripId)];
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: fill }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={FAR_HILLS} fill={text} opacity={0.08} />
        <Path d={NEAR_HILLS} fill={text} opacity={0.08} />
        <Path
          d={ROUTE}
          fill="none"
          stroke={text}
          strokeWidth={2.5}
          strokeDasharray="1 7"
          strokeLinecap="round"
        />
        <Circle cx={50} cy={62} r={5.5} fill={fill} stroke={text} strokeWidth={2.5} />
        <Path d={PIN} fill={text} />
        <Circle cx={286} cy={38} r={4.5} fill={fill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: WIDTH / HEIGHT, borderRadius: radius.photo, overflow: 'hidden' },
});
