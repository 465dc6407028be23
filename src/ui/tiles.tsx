import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Day } from '@/domain/days';
import { useApp } from '@/state/hooks';
import { radius, space, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

export function IconTile({
  icon,
  tone = 'neutral',
}: {
  icon: IconName;
  tone?: Tone | undefined;
}): ReactNode {
  return (
    <View style={[styles.tile, styles.icon, { backgroundColor: useTheme().tones[tone].fill }]}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

/** A leaf from a calendar. */
export function DayTile({ day, tone = 'neutral' }: { day: Day; tone?: Tone }): ReactNode {
  const { formats } = useApp();
  return (
    <View style={[styles.tile, styles.day, { backgroundColor: useTheme().tones[tone].fill }]}>
      <Text variant="small" tone={tone} maxFontSizeMultiplier={1.3}>
        {formats.shortMonth(day)}
      </Text>
      <Text variant="heading" tone={tone} maxFontSizeMultiplier={1.3} style={styles.dayNumber}>
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

const AVATAR_SIZES = {
  small: [30, 'label'],
  medium: [46, 'heading'],
  large: [88, 'title'],
} as const;

interface AvatarProps {
  name: string;
  tone: Tone;
  photoId?: string | undefined;
  size?: keyof typeof AVATAR_SIZES;
}

export function Avatar({ name, tone, photoId, size = 'medium' }: AvatarProps): ReactNode {
  const [side, variant] = AVATAR_SIZES[size];
  const shape = { width: side, height: side, borderRadius: side / 2 };
  const backgroundColor = useTheme().tones[tone].fill;
  if (photoId) return <Photo id={photoId} style={shape} />;
  const [initial = ''] = splitGraphemes(name);
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor }]}>
      <Text variant={variant} tone={tone} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  icon: { width: 40, height: 40 },
  day: { minWidth: 48, minHeight: 50, padding: space.xs },
  dayNumber: { marginTop: -3 },
});
