import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { onPhoto, space } from '@/theme/tokens';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/layout';
import { useBottomEdge } from '@/ui/ScreenFrame';
import type { RenderPhoto } from './ZoomGallery';

const ZoomGallery = lazy(async () => (await import('../lazyModules')).requireZoomGallery());

interface PhotoPagerProps {
  ids: string[];
  startAt: number;
  renderPhoto: RenderPhoto;
  /** Round buttons that act on the photo in view. */
  renderButtons(id: string): ReactNode;
  onClose(): void;
}

/** Photos at full screen, one to a page. */
export function PhotoPager({
  ids,
  startAt,
  renderPhoto,
  renderButtons,
  onClose,
}: PhotoPagerProps): ReactNode {
  const top = useSafeAreaInsets().top + space.lg;
  const bottom = useBottomEdge() + space.sm;
  const gallery = useRef<GalleryRefType>(null);
  const [selectedIndex, setSelectedIndex] = useState(startAt);
  const index = Math.max(0, Math.min(selectedIndex, ids.length - 1));
  const shownId = ids[index];
  // A deferred render skips the Suspense fallback, which React would keep on screen for 300 ms.
  const isGalleryMounted = useDeferredValue(true, false);

  function turnPage(step: number): void {
    const nextIndex = (index + step + ids.length) % ids.length;
    setSelectedIndex(nextIndex);
    gallery.current?.setIndex(nextIndex);
  }

  return (
    <View role="main" style={styles.stage}>
      <StatusBar style="light" />
      <Suspense>
        {isGalleryMounted && (
          <ZoomGallery
            ref={gallery}
            ids={ids}
            currentIndex={index}
            renderPhoto={renderPhoto}
            onIndexChange={setSelectedIndex}
          />
        )}
      </Suspense>
      <Row justify="space-between" style={[styles.bar, { top }]}>
        <IconButton label="Close" icon="close" variant="onPhoto" onPress={onClose} />
        <Row gap="sm">{shownId ? renderButtons(shownId) : null}</Row>
      </Row>
      {ids.length > 1 && (
        <Row justify="center" style={[styles.bar, { bottom }]}>
          <IconButton
            label="Previous photo"
            icon="chevron-back"
            variant="onPhoto"
            onPress={() => turnPage(-1)}
          />
          <Chip label={`${index + 1} of ${ids.length}`} tone="onPhoto" />
          <IconButton
            label="Next photo"
            icon="chevron-forward"
            variant="onPhoto"
            onPress={() => turnPage(1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: onPhoto.stage },
  bar: { position: 'absolute', left: space.xl, right: space.xl },
});
