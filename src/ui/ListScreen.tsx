import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Loading } from '@/state/recordHooks';
import { space } from '@/theme/tokens';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Column } from './layout';
import { LoadState } from './LoadState';
import { ScreenBody } from './Screen';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { Section } from './Section';

interface ListScreenProps<Item> extends FrameProps {
  /** A string among the items is a section's title. */
  items: readonly (Item | string)[];
  /** Give a memoised component, so that a change to one item redraws only that one. */
  renderItem(item: Item): ReactNode;
  columns?: number;
  /** Names the filter or segment on show. When it changes, the list returns to its top. */
  view?: string;
  loading?: Loading;
  /** The screen's action moves into it, unless it has its own. */
  empty: EmptyStateProps;
  /** Scrolls with the list, above its first item. */
  lead?: ReactNode;
}

const GUTTER = space.md / 2;
// FlashList computes a layout for every item in `data`, so it gets the rest only once the user scrolls.
const FIRST_PAGE_LENGTH = 120;

/** A screen whose list mounts only what is in view. */
export function ListScreen<Item extends { id: string }>(props: ListScreenProps<Item>): ReactNode {
  const { items, renderItem, columns = 1, view = '', loading, empty, lead, ...frame } = props;
  const loadState = loading && loading.status !== 'ready' && <LoadState {...loading} />;
  const list = useRef<FlashListRef<Item | string>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  const firstPage = useMemo(() => items.slice(0, FIRST_PAGE_LENGTH), [items]);
  const [expandedView, setExpandedView] = useState<string>();
  const isTruncated = items.length > FIRST_PAGE_LENGTH && expandedView !== view;

  if (items.length === 0) {
    // The root component is the same as below, so that an input in the toolbar stays mounted.
    return (
      <ScreenFrame {...frame} action={loadState ? frame.action : undefined}>
        {(scroll) => (
          <ScreenBody scroll={scroll} centered={!loadState}>
            {loadState || <EmptyState action={frame.action} {...empty} />}
          </ScreenBody>
        )}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame {...frame}>
      {({ contentContainerStyle, ...scroll }) => (
        <FlashList
          ref={list}
          {...scroll}
          contentContainerStyle={[contentContainerStyle, { paddingHorizontal: space.xl - GUTTER }]}
          data={isTruncated ? firstPage : items}
          onEndReached={isTruncated ? () => setExpandedView(view) : null}
          onEndReachedThreshold={4}
          numColumns={columns}
          // A new record at the top should come into view, not push the list down unseen.
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          overrideItemLayout={(layout, item) => {
            layout.span = typeof item === 'string' ? columns : 1;
          }}
          ListHeaderComponent={
            loadState || lead ? (
              <Column style={styles.cell}>
                {loadState}
                {lead}
              </Column>
            ) : null
          }
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <View style={styles.title}>
                <Section title={item} />
              </View>
            ) : (
              <View style={styles.cell}>{renderItem(item)}</View>
            )
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: space.md },
  title: { paddingHorizontal: GUTTER },
});
