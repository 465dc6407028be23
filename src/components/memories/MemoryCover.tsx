import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '@/domain/records/record';
import { pastelFor, radius, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';

/** A memory's first photo. Falls back to its note, and then to an icon. */
export function MemoryCover({ memory }: { memory: Entry<'memory'> }): ReactNode {
  const { note, photoIds } = memory.data;
  const [coverId] = photoIds;
  const tone = pastelFor(memory.id);
  const backgroundColor = useTheme().tones[tone].fill;
  if (coverId) {
    return (
      <Photo id={coverId} ratio={1}>
        {photoIds.length > 1 && (
          <Chip tone="onPhoto" icon="copy-outline" label={`${photoIds.length}`} />
        )}
      </Photo>
    );
  }
  return (
    <View style={[styles.fallback, { backgroundColor }]}>
      <View style={styles.content}>
        {note ? (
          <Text variant="label" tone={tone} numberOfLines={5} centered maxFontSizeMultiplier={1.2}>
            {note}
          </Text>
        ) : (
          <Icon name="heart-outline" size="huge" tone={tone} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fallback: { aspectRatio: 1, borderRadius: radius.photo, overflow: 'hidden' },
  content: {
    position: 'absolute',
    inset: space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
