import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

/** A gradient along the screen's bottom edge. It hides content that scrolls past the tab bar. */
export const BottomFade = memo(function BottomFade({ height }: { height: number }): ReactNode {
  const { backdrop } = useTheme();
  return (
    <View aria-hidden style={[styles.container, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="bottom-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={backdrop} stopOpacity={0} />
            <Stop offset={0.8} stopColor={backdrop} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#bottom-fade)" />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
