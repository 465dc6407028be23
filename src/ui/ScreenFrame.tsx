import { useNavigation } from 'expo-router';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Button, IconButton, type Action } from './Button';
import { Column, Row } from './layout';
import { goBack } from './navigation';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

/** Set inside the tab navigator. */
export const TabButtonsContext = createContext<ReactNode>(null);

export interface FrameProps {
  title?: string;
  overline?: string | undefined;
  /**
   * Replaces going back, for the header's button and Android's. Every screen outside the tabs has
   * the header button, unless this is false.
   */
  onBack?: (() => unknown) | false;
  /** Round buttons at the end of the header. */
  buttons?: ReactNode;
  /** Stays under the header: a segmented control or a search box. */
  toolbar?: ReactNode;
  /** The screen's graphite action, floating over the content. */
  action?: Action | undefined;
  /** Stays at the bottom, above the keyboard: a form's buttons. */
  footer?: ReactNode;
}

export type ScrollProps = Required<
  Pick<ScrollViewProps, 'onScroll' | 'contentContainerStyle' | 'keyboardShouldPersistTaps'>
>;

/** How far above the screen's bottom edge things may sit. */
export function useBottomEdge(): number {
  return Math.max(useSafeAreaInsets().bottom, space.md);
}

/** What `Screen` and `ListScreen` share. Its child scrolls clear of everything that floats. */
export function ScreenFrame(
  props: FrameProps & { children(scroll: ScrollProps): ReactNode },
): ReactNode {
  const tabButtons = useContext(TabButtonsContext);
  const {
    title,
    overline,
    onBack = !tabButtons && goBack,
    buttons,
    toolbar,
    action,
    footer,
  } = props;
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomEdge() + (tabButtons ? size.tabBar + space.md : space.xs);
  const [scrolled, setScrolled] = useState(false);
  const clearance = (footer ? 0 : bottom) + (action ? size.control : 0) + space.xl;

  const navigation = useNavigation();
  useHardwareBack(() => {
    if (!props.onBack || !navigation.isFocused()) return false;
    props.onBack();
    return true;
  });

  return (
    <View role="main" style={styles.screen}>
      <Column style={[styles.header, { paddingTop: top + space.lg }, scrolled && styles.ruled]}>
        <Row>
          {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
          <Column fill gap="none">
            {overline ? (
              <Text variant="overline" soft numberOfLines={1} maxFontSizeMultiplier={1.35}>
                {overline}
              </Text>
            ) : null}
            {title ? (
              <Text role="heading" variant={onBack ? 'figure' : 'title'} numberOfLines={2}>
                {title}
              </Text>
            ) : null}
          </Column>
          <Row gap="sm">
            {buttons}
            {tabButtons}
          </Row>
        </Row>
        {toolbar}
      </Column>
      {props.children({
        onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > space.xs),
        contentContainerStyle: {
          paddingHorizontal: space.xl,
          paddingTop: space.xs,
          paddingBottom: clearance,
        },
        keyboardShouldPersistTaps: 'handled',
      })}
      {footer ? (
        <Column gap="sm" style={[styles.footer, { paddingBottom: bottom }]}>
          {footer}
        </Column>
      ) : null}
      {action && (
        <View style={[styles.action, { bottom }]}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1 },
  header: {
    paddingHorizontal: space.xl,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  ruled: { borderColor: theme.hairline },
  footer: { paddingHorizontal: space.xl, paddingTop: space.sm },
  action: { position: 'absolute', right: space.xl, maxWidth: '88%' },
}));
