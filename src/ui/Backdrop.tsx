import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { PASTELS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const PATCHES = {
  cream: { cx: 4, cy: 2, rx: 86, ry: 34 },
  blush: { cx: 104, cy: 20, rx: 78, ry: 32 },
  lilac: { cx: -4, cy: 48, rx: 84, ry: 32 },
  sky: { cx: 106, cy: 70, rx: 80, ry: 32 },
  sage: { cx: 6, cy: 98, rx: 82, ry: 28 },
};

/** The wash behind every screen. */
export const Backdrop = memo(function Backdrop(): ReactNode {
  const { backdrop, patches } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: backdrop }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {PASTELS.map((name) => (
            <RadialGradient key={name} id={`patch-${name}`}>
              <Stop offset={0.1} stopColor={patches[name]} stopOpacity={0.88} />
              <Stop offset={0.55} stopColor={patches[name]} stopOpacity={0.46} />
              <Stop offset={1} stopColor={patches[name]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {PASTELS.map((name) => (
          <Ellipse key={name} {...PATCHES[name]} fill={`url(#patch-${name})`} />
        ))}
      </Svg>
    </View>
  );
});
