// Load this module through `lazyModules` only: evaluating it starts Reanimated and its UI runtime.
import { useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { space } from '@/theme/tokens';
import type { FrameProps } from '@/ui/Photo';

/** A double tap zooms to this scale too. */
const MAX_SCALE = 3;
/** The current page and its neighbours. Only mounted vault photos are decrypted. */
const MOUNTED_PAGE_COUNT = 3;

/** Renders photo `id` with the props in `frame`. */
export type RenderPhoto = (id: string, frame: FrameProps) => ReactNode;

interface ZoomGalleryProps {
  ref: RefObject<GalleryRefType | null>;
  ids: string[];
  /** After mounting, changing it does not turn the page: call `ref.setIndex`. */
  currentIndex: number;
  renderPhoto: RenderPhoto;
  onIndexChange(index: number): void;
}

/** Pages of photos with swipe, pinch and double-tap gestures. */
export default function ZoomGallery({
  ref,
  ids,
  currentIndex,
  renderPhoto,
  onIndexChange,
}: ZoomGalleryProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <Gallery
        // Gallery clamps its index only on mount, and would show no page after the last is removed.
        key={ids.join()}
        ref={ref}
        data={ids}
        initialIndex={currentIndex}
        onIndexChange={onIndexChange}
        windowSize={MOUNTED_PAGE_COUNT}
        maxScale={MAX_SCALE}
        gap={space.lg}
        tapOnEdgeToItem={false}
        renderItem={(id, index) => (
          <Page
            id={id}
            label={`Photo ${index + 1} of ${ids.length}`}
            isCurrent={index === currentIndex}
            renderPhoto={renderPhoto}
          />
        )}
      />
    </GestureHandlerRootView>
  );
}

interface PageProps {
  id: string;
  label: string;
  isCurrent: boolean;
  renderPhoto: RenderPhoto;
}

/** Takes the size of its photo, because Gallery limits panning to the page's bounds. */
function Page({ id, label, isCurrent, renderPhoto }: PageProps): ReactNode {
  const screen = useSafeAreaFrame();
  const [aspectRatio, setAspectRatio] = useState(screen.width / screen.height);
  return (
    <View aria-hidden={!isCurrent} style={fitContainer(aspectRatio, screen)}>
      {renderPhoto(id, {
        label,
        whole: true,
        style: StyleSheet.absoluteFill,
        onLoad: ({ source }) => setAspectRatio(source.width / source.height),
      })}
    </View>
  );
}
