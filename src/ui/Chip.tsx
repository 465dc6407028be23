import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { onPhoto, radius, space, type Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: IconName | undefined;
  tone?: Tone | 'onPhoto';
}

/** A status or a count. It can't be pressed; `Choices` can. */
export function Chip({ label, icon, tone = 'neutral' }: ChipProps): ReactNode {
  const { tones } = useTheme();
  const { fill, text } = tone === 'onPhoto' ? { fill: onPhoto.scrim, ...onPhoto } : tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size="small" color={text} />}
      <Text variant="small" numberOfLines={1} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
});
