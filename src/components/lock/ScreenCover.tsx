import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

interface ScreenCoverProps {
  isCovered: boolean;
  /** Shown in place of `children` while `isCovered`. */
  cover: ReactNode;
  /** For a brief cover, as in the app switcher. */
  keepsKeyboard?: boolean;
  children: ReactNode;
}

/** Hides `children` from view, touch and screen readers. They stay mounted, and keep their state. */
export function ScreenCover({
  isCovered,
  cover,
  keepsKeyboard,
  children,
}: ScreenCoverProps): ReactNode {
  const blocksKeyboard = isCovered && !keepsKeyboard;
  useEffect(() => {
    if (!blocksKeyboard) return undefined;
    Keyboard.dismiss();
    // A link can mount a field with `autoFocus` under the cover.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [blocksKeyboard]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: none` would drop the native views, and with them each list's scroll position.
  hidden: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
