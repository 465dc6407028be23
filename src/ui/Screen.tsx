import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space, type Space } from '@/theme/tokens';
import { ScreenFrame, type FrameProps, type ScrollProps } from './ScreenFrame';
import { useFocusedInputScroll } from './useFocusedInputScroll';

interface BodyProps {
  gap?: Space | undefined;
  /** Centres content that is shorter than the screen. */
  centered?: boolean | undefined;
  children: ReactNode;
}

/** A screen that scrolls. For a list that can grow without limit, use `ListScreen`. */
export function Screen({ gap, centered, children, ...frame }: FrameProps & BodyProps): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {(scroll) => (
        <ScreenBody scroll={scroll} gap={gap} centered={centered}>
          {children}
        </ScreenBody>
      )}
    </ScreenFrame>
  );
}

/** The ScrollView inside a `ScreenFrame`, which supplies `scroll`. */
export function ScreenBody({
  scroll,
  gap = 'md',
  centered,
  children,
}: BodyProps & { scroll: ScrollProps }): ReactNode {
  const inputScroll = useFocusedInputScroll();
  return (
    <ScrollView
      {...scroll}
      {...inputScroll}
      onScroll={(event) => {
        scroll.onScroll?.(event);
        inputScroll.onScroll?.(event);
      }}
      tabIndex={0}
      scrollEventThrottle={50}
      contentContainerStyle={[
        scroll.contentContainerStyle,
        { gap: space[gap] },
        centered && { flexGrow: 1, justifyContent: 'center' },
      ]}
    >
      {children}
    </ScrollView>
  );
}
