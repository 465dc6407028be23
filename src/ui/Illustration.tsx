import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { PASTELS, radius, type Pastel } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';

const sparkle = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

/** A fan of instant photos, with the subject on the top one. */
export function Illustration({ icon, tone }: { icon: IconName; tone: Pastel }): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const neighbour = (step: number) => tones[PASTELS[(PASTELS.indexOf(tone) + step) % 5] ?? tone];
  const prints = [
    { style: styles.left, fill: neighbour(4).fill },
    { style: styles.right, fill: neighbour(1).fill },
    { fill: tones[tone].fill, subject: <Icon name={icon} size="huge" tone={tone} /> },
  ];
  return (
    <View aria-hidden style={styles.scene}>
      <Svg viewBox="0 0 240 150" style={StyleSheet.absoluteFill}>
        <Path
          d={sparkle(22, 34, 10) + sparkle(222, 112, 8)}
          fill={tones[tone].text}
          opacity={0.55}
        />
        <Path d={sparkle(204, 16, 6)} fill={neighbour(1).text} opacity={0.55} />
        <Circle cx={14} cy={104} r={3} fill={neighbour(4).text} opacity={0.4} />
      </Svg>
      {prints.map(({ style, fill, subject }, index) => (
        <View key={index} style={[styles.print, style]}>
          <View style={[styles.picture, { backgroundColor: fill }]}>{subject}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  scene: {
    width: 240,
    height: 150,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  print: {
    position: 'absolute',
    width: 100,
    height: 120,
    padding: 7,
    paddingBottom: 24,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: theme.cardEdge,
    backgroundColor: theme.floating,
    boxShadow: theme.shadow.card,
  },
  left: {
    transform: [{ translateX: -48 }, { translateY: 6 }, { rotate: '-13deg' }, { scale: 0.86 }],
  },
  right: {
    transform: [{ translateX: 48 }, { translateY: 6 }, { rotate: '12deg' }, { scale: 0.86 }],
  },
  picture: { flex: 1, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
}));
