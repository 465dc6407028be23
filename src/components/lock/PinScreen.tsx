import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { PIN_DIGITS } from '@/domain/lock';
import { explain } from '@/domain/problem';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import type { FrameProps } from '@/ui/ScreenFrame';
import { Text } from '@/ui/Text';
import { Emblem, type EmblemLook } from './Emblem';
import { Keypad, type IconKey } from './Keypad';

interface PinScreenProps extends Pick<FrameProps, 'onBack' | 'footer'> {
  look: EmblemLook;
  title: string;
  message: string;
  /** The PIN is sent at this many digits. Without it, a Continue button sends it. */
  length?: number | undefined;
  /** To turn the PIN down, reject with a `Problem`, which is shown in place of the message. */
  onPin(pin: string): unknown;
  /** Takes the keypad out of use, and says why. */
  blocker?: string | undefined;
  extraKey?: IconKey | undefined;
  /** In place of the emblem. */
  notice?: ReactNode;
}

const ROOMY_HEIGHT = 780;

export function PinScreen(props: PinScreenProps): ReactNode {
  const { look, title, message, length, onPin, blocker, extraKey, notice, ...frame } = props;
  const styles = useStyles();
  const { system } = useApp().services;
  const compact = useWindowDimensions().height < ROOMY_HEIGHT;
  const [digits, setDigits] = useState('');
  const [isSending, setIsSending] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  if (blocker && refusal) setRefusal(undefined);
  const complaint = blocker ?? refusal;

  useEffect(() => AccessibilityInfo.announceForAccessibility(refusal ?? title), [refusal, title]);

  async function send(pin: string): Promise<void> {
    setIsSending(true);
    setRefusal(undefined);
    try {
      await onPin(pin);
    } catch (error) {
      system.haptic('error');
      setRefusal(explain(error));
    }
    setDigits('');
    setIsSending(false);
  }

  function addDigit(digit: string): void {
    const pin = digits + digit;
    if (isSending || pin.length > PIN_DIGITS.max) return;
    system.haptic('selection');
    setDigits(pin);
    if (pin.length === length) void send(pin);
  }

  const continueButton = (
    <Button
      label="Continue"
      disabled={digits.length < (length ?? PIN_DIGITS.min) || isSending}
      onPress={() => send(digits)}
    />
  );
  return (
    <Screen footer={continueButton} {...frame} centered gap={compact ? 'lg' : 'xxl'}>
      {notice}
      <Column align="center" gap="lg">
        {!compact && !notice && <Emblem {...look} />}
        <Column gap="xs">
          <Text role="heading" variant="figure" centered>
            {title}
          </Text>
          <Text soft tone={complaint ? 'danger' : undefined} centered>
            {complaint ?? message}
          </Text>
        </Column>
        <Row accessible role="img" aria-label={`${counted(digits.length, 'digit')} typed`} gap="lg">
          {Array.from({ length: length ?? Math.max(PIN_DIGITS.min, digits.length) }, (_, place) => (
            <View key={place} style={[styles.dot, place < digits.length && styles.filled]} />
          ))}
        </Row>
      </Column>
      <View style={isSending && styles.deaf}>
        <Keypad
          onDigit={addDigit}
          onErase={() => setDigits(digits.slice(0, -1))}
          extraKey={extraKey}
          disabled={!!blocker}
          compact={compact}
        />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((theme) => ({
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: theme.softText,
  },
  filled: { backgroundColor: theme.action, borderColor: theme.action },
  deaf: { pointerEvents: 'none' },
}));
