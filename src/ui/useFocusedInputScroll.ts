import { useCallback, useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

// Leaves room for the field's hint or error.
const MARGIN_BELOW_INPUT = 36;

type ScrollViewBindings = { ref: RefObject<ScrollView | null> } & Required<
  Pick<ScrollViewProps, 'innerViewRef' | 'onScroll' | 'onLayout' | 'onContentSizeChange'>
>;

/**
 * Returns ScrollView props that keep the focused input visible. The keyboard shrinks the ScrollView
 * (see `Stage`), and iOS doesn't scroll to an input that the shrinking leaves under the footer.
 */
export function useFocusedInputScroll(): ScrollViewBindings {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scrollToFocusedInput = useCallback(({ skipIfOffscreen = false } = {}) => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // The callback doesn't run for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, inputTop, _width, inputHeight) => {
        const viewport = viewportRef.current;
        if (skipIfOffscreen && inputTop > viewport.top + viewport.height) return;
        const offset = inputTop + inputHeight + MARGIN_BELOW_INPUT - viewport.height;
        if (offset > viewport.top)
          scrollViewRef.current?.scrollTo({ y: Math.min(offset, inputTop) });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToFocusedInput());
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    ref: scrollViewRef,
    // React Native's type omits the initial null.
    innerViewRef: contentRef as RefObject<View>,
    onScroll({ nativeEvent }) {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
    // Android shrinks the ScrollView after `keyboardDidShow`, and iOS before it.
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToFocusedInput();
    },
    // Follows a multiline input as it grows, unless the user has scrolled away from it.
    onContentSizeChange: () => scrollToFocusedInput({ skipIfOffscreen: true }),
  };
}
