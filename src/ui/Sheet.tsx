import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { Column } from './layout';
import { Appear } from './motion';
import { useBottomEdge } from './ScreenFrame';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useHardwareBack } from './useHardwareBack';

export interface Question<Answer> {
  title: string;
  message?: string;
  answers: readonly { value: Answer; label: string; icon?: IconName; variant?: ButtonVariant }[];
  /** The button that gives no answer. "Cancel" unless named. */
  dismissLabel?: string;
}

type SheetProps<Answer> = Question<Answer> & { onClose(answer: Answer | undefined): void };

/** A question that rises from the bottom. Screens show one with `useOverlays().ask`. */
export function Sheet<Answer>({
  title,
  message,
  answers,
  dismissLabel = 'Cancel',
  onClose,
}: SheetProps<Answer>): ReactNode {
  const styles = useStyles();
  const marginBottom = useBottomEdge();
  const dismiss = () => onClose(undefined);

  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(title);
  useHardwareBack(() => {
    dismiss();
    return true;
  });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismiss}
      style={styles.layer}
    >
      <Appear rise={0} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={styles.veil} />
      </Appear>
      <Appear rise={40} style={[styles.sheet, { marginBottom }]}>
        <ScrollView
          bounces={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm" padding="xs">
            <Text role="heading" aria-level={2} variant="figure">
              {title}
            </Text>
            {message ? <Text soft>{message}</Text> : null}
          </Column>
          <Column gap="sm">
            {answers.map(({ value, variant = 'secondary', ...button }) => (
              <Button
                key={button.label}
                {...button}
                variant={variant}
                onPress={() => onClose(value)}
              />
            ))}
            <Button label={dismissLabel} variant="quiet" onPress={dismiss} />
          </Column>
        </ScrollView>
      </Appear>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  veil: { flex: 1, backgroundColor: theme.veil },
  sheet: {
    maxHeight: '86%',
    marginHorizontal: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: theme.cardEdge,
    backgroundColor: theme.scheme === 'dark' ? theme.floating : theme.backdrop,
    boxShadow: theme.shadow.floating,
  },
  // A ScrollView grows by default, which can stretch the sheet to its maxHeight.
  scrollView: { flexGrow: 0 },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.lg },
}));
