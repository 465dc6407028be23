import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pastelFor, radius, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

interface CoverProps {
  photoId: string | undefined;
  ratio: number;
  /** Picks the colour of a cover that has no photo. */
  seed: string;
  /** A cover without a photo shows its words or, lacking those, its icon. */
  words?: string;
  icon: IconName;
  /** Chips over the photo. */
  children?: ReactNode;
}

/** The picture at the top of a card. */
export function Cover({ photoId, ratio, seed, words, icon, children }: CoverProps): ReactNode {
  const tone = pastelFor(seed);
  const { fill } = useTheme().tones[tone];
  if (photoId) {
    return (
      <Photo id={photoId} ratio={ratio}>
        {children}
      </Photo>
    );
  }
  return (
    <View style={[styles.plain, { aspectRatio: ratio, backgroundColor: fill }]}>
      <View style={styles.content}>
        {words ? (
          <Text variant="label" tone={tone} numberOfLines={5} centered maxFontSizeMultiplier={1.2}>
            {words}
          </Text>
        ) : (
          <Icon name={icon} size="huge" tone={tone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { borderRadius: radius.photo, overflow: 'hidden' },
  content: {
    position: 'absolute',
    inset: space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
