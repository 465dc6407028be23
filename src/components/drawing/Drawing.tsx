import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useApp } from '@/state/hooks';
import { Notice } from '@/ui/Notice';
import { Spinner } from '@/ui/Progress';
import { loadArtwork, type Artwork } from './loadArtwork';
import type { Scene } from './raster';

export type Compose = (tools: {
  artwork: Artwork;
  fallbackFontUris: string[];
  width: number;
}) => Scene | Promise<Scene>;

interface DrawingProps {
  /** The picture in words, including any that it shows. */
  label: string;
  /** Memoise it: each new one is drawn. */
  compose: Compose;
  /** Gives it a height. */
  style: StyleProp<ViewStyle>;
}

/** A Skia scene. It is drawn after the screen around it shows, and never holds that up. */
export function Drawing({ label, compose, style }: DrawingProps): ReactNode {
  const { graphics } = useApp().services;
  const [width, setWidth] = useState(0);
  const [drawn, setDrawn] = useState<{ uri: string; label: string }>();
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (width === 0 || failed) return undefined;
    let isCurrent = true;
    async function draw(): Promise<void> {
      await new Promise((resume) => requestAnimationFrame(() => setTimeout(resume)));
      const tools = await loadArtwork(graphics, label);
      const scene = await compose({ ...tools, width });
      if (!isCurrent) return;
      const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
      setDrawn({ uri: tools.artwork.toDataUri(scene, pixelWidth), label });
    }
    draw().catch(() => isCurrent && setFailed(true));
    return () => {
      isCurrent = false;
    };
  }, [graphics, compose, label, width, failed]);

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
    >
      {failed ? (
        <Notice
          tone="danger"
          message="This picture couldn't be drawn."
          action={{ label: 'Retry', onPress: () => setFailed(false) }}
        />
      ) : drawn ? (
        <Image
          source={{ uri: drawn.uri }}
          accessible
          accessibilityLabel={drawn.label}
          contentFit="fill"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Spinner label="Drawing" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { justifyContent: 'center', overflow: 'hidden' } });
