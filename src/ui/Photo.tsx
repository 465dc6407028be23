import { Image, type ImageLoadEventData } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PhotoSize } from '@/domain/photos';
import { usePhotoUri } from '@/state/recordHooks';
import { radius, space } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';

export interface FrameProps {
  /** Leave it out where the text beside the picture says it all. */
  label?: string;
  /** Width over height. */
  ratio?: number;
  /** Shows all of the picture, on no ground of its own. */
  whole?: boolean;
  /** Rounder, to follow the corners of a hero card. */
  inHero?: boolean;
  style?: StyleProp<ViewStyle>;
  onLoad?(event: ImageLoadEventData): void;
  /** Chips and buttons laid over the top edge. */
  children?: ReactNode;
}

/** A picture at any address, or a placeholder while it has none. */
export function Picture({
  uri,
  label = '',
  ratio,
  whole,
  inHero,
  style,
  children,
  ...imageEvents
}: FrameProps & { uri: string | null }): ReactNode {
  const ground = {
    backgroundColor: useTheme().tones.neutral.fill,
    borderRadius: inHero ? radius.panel - space.sm : radius.photo,
  };
  return (
    <View style={[styles.frame, !whole && ground, { aspectRatio: ratio }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          accessible={label !== ''}
          recyclingKey={uri}
          contentFit={whole ? 'contain' : 'cover'}
          // The viewer zooms, so it needs more pixels than the view has.
          allowDownscaling={!whole}
          // A disk cache would keep a copy of a photo after it is deleted or moved to the vault.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          {...imageEvents}
        />
      ) : (
        <Icon name="image-outline" size="large" soft />
      )}
      {children ? <View style={styles.overlay}>{children}</View> : null}
    </View>
  );
}

/** A stored photo. The thumbnail stands in until the full size is on this device. */
export function Photo({
  id,
  size = 'thumb',
  ...frame
}: FrameProps & { id: string; size?: PhotoSize }): ReactNode {
  const thumb = usePhotoUri(id, 'thumb');
  return <Picture uri={usePhotoUri(id, size) ?? thumb} {...frame} />;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    inset: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
