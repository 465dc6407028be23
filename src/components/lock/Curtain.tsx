import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

interface CurtainProps {
  /** What to show in place of the children, if anything. */
  front: ReactNode;
  /** For a curtain that is up for a moment only. */
  keepsKeyboard?: boolean;
  children: ReactNode;
}

/** Takes its children out of sight, touch and speech, while they stay mounted and keep their state. */
export function Curtain({ front, keepsKeyboard, children }: CurtainProps): ReactNode {
  const isDrawn = !!front;
  useEffect(() => {
    if (isDrawn && !keepsKeyboard) Keyboard.dismiss();
  }, [isDrawn, keepsKeyboard]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isDrawn}
        collapsable={false}
        style={[styles.fill, isDrawn && styles.behind]}
      >
        {children}
      </View>
      {isDrawn && <View style={StyleSheet.absoluteFill}>{front}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: none` would drop the native views, and with them each list's place.
  behind: { opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
});
