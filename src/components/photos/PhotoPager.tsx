import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { onPhoto, space } from '@/theme/tokens';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/layout';
import { useBottomEdge } from '@/ui/ScreenFrame';

interface PhotoPagerProps {
  ids: readonly string[];
  startAt: number;
  /** It should fill its parent. */
  renderPhoto(id: string, label: string): ReactNode;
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
  const { width, height } = useSafeAreaFrame();
  const top = useSafeAreaInsets().top + space.lg;
  const bottom = useBottomEdge() + space.sm;
  const pages = useRef<FlatList<string>>(null);
  const [turnedTo, setTurnedTo] = useState(startAt);
  const index = Math.max(0, Math.min(turnedTo, ids.length - 1));
  const [firstIndex] = useState(index);
  const shownId = ids[index];
  const turn = (step: number) =>
    pages.current?.scrollToIndex({
      index: (index + step + ids.length) % ids.length,
      animated: false,
    });

  return (
    <View role="main" style={styles.stage}>
      <StatusBar style="light" />
      <FlatList
        ref={pages}
        data={ids}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={firstIndex}
        initialNumToRender={1}
        windowSize={3}
        keyExtractor={(id) => id}
        getItemLayout={(_, page) => ({ index: page, length: width, offset: width * page })}
        onScroll={({ nativeEvent }) => setTurnedTo(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index: page }) => (
          <ScrollView maximumZoomScale={4} style={{ width }} contentContainerStyle={{ height }}>
            {renderPhoto(item, `Photo ${page + 1} of ${ids.length}`)}
          </ScrollView>
        )}
      />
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
            onPress={() => turn(-1)}
          />
          <Chip label={`${index + 1} of ${ids.length}`} tone="onPhoto" />
          <IconButton
            label="Next photo"
            icon="chevron-forward"
            variant="onPhoto"
            onPress={() => turn(1)}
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
