import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space, type Space } from '@/theme/tokens';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

interface ScreenProps extends FrameProps {
  gap?: Space;
  /** Puts content that is shorter than the screen in its middle. */
  centered?: boolean;
  children: ReactNode;
}

/** A screen that scrolls. For a list that can grow without limit, use `ListScreen`. */
export function Screen({ gap = 'md', centered, children, ...frame }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {({ contentContainerStyle, ...scroll }) => (
        <ScrollView
          {...scroll}
          tabIndex={0}
          scrollEventThrottle={50}
          contentContainerStyle={[
            contentContainerStyle,
            { gap: space[gap] },
            centered && { flexGrow: 1, justifyContent: 'center' },
          ]}
        >
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
