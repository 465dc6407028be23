import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { artworkColors } from '@/theme/artwork';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** Hills under a sun or moon, for a counter with no cover photo. Text stays legible over them. */
export function CounterHills(): ReactNode {
  const { scheme, tones } = useTheme();
  const discColor = scheme === 'dark' ? artworkColors.violet : artworkColors.gold;
  return (
    <View aria-hidden style={styles.clip}>
      <Svg width={260} height={130} viewBox="0 0 260 130">
        <Circle cx={204} cy={74} r={54} fill={discColor} opacity={0.12} />
        <Circle cx={204} cy={74} r={36} fill={discColor} opacity={0.26} />
        <Path d="M70 130c60-4 110-62 190-58v58Z" fill={tones.blush.fill} />
        <Path d="M0 130c70 0 110-30 165-28 36 1 60 10 95 8v20Z" fill={tones.lilac.fill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: radius.panel - 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
