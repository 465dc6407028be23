import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PIN_DIGITS } from '@/domain/lock';
import { explain } from '@/domain/problem';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { radius } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import type { FrameProps } from '@/ui/ScreenFrame';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { useIsShortScreen } from '@/ui/useIsShortScreen';
import type { FeatureIcon } from './icons';
import { Keypad, type IconKey } from './Keypad';

interface PinScreenProps extends Pick<FrameProps, 'onBack' | 'footer'> {
  featureIcon: FeatureIcon;
  title: string;
  message: string;
  /** The PIN is submitted at this many digits. Without it, a Continue button submits. */
  length?: number | undefined;
  /** To refuse the PIN, reject with a `Problem`, which is shown in place of `message`. */
  onSubmit(pin: string): unknown;
  /** Disables the keypad, and is shown in place of `message`. */
  disabledReason?: string | undefined;
  extraKey?: IconKey | undefined;
  /** Shown in place of `featureIcon`. */
  notice?: ReactNode;
}

export function PinScreen(props: PinScreenProps): ReactNode {
  const {
    featureIcon,
    title,
    message,
    length,
    onSubmit,
    disabledReason,
    extraKey,
    notice,
    ...frame
  } = props;
  const styles = useStyles();
  const { system } = useApp().services;
  const isShortScreen = useIsShortScreen();
  const [digits, setDigits] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState<string>();
  if (disabledReason && submitError) setSubmitError(undefined);
  const error = disabledReason ?? submitError;

  useAnnouncement(submitError ?? title);

  async function submitPin(pin: string): Promise<void> {
    setIsSubmitting(true);
    setSubmitError(undefined);
    try {
      await onSubmit(pin);
    } catch (cause) {
      system.haptic('error');
      setSubmitError(explain(cause));
    }
    setDigits('');
    setIsSubmitting(false);
  }

  function addDigit(digit: string): void {
    const pin = digits + digit;
    if (isSubmitting || pin.length > PIN_DIGITS.max) return;
    system.haptic('selection');
    setDigits(pin);
    if (pin.length === length) void submitPin(pin);
  }

  const continueButton = (
    <Button
      label="Continue"
      disabled={digits.length < (length ?? PIN_DIGITS.min) || isSubmitting}
      onPress={() => submitPin(digits)}
    />
  );
  return (
    <Screen footer={continueButton} {...frame} centered gap={isShortScreen ? 'xl' : 'xxl'}>
      {notice}
      <Column align="center" gap="lg">
        {!isShortScreen && !notice && <IconBadge {...featureIcon} />}
        <Column gap="xs">
          <Text role="heading" variant="figure" centered>
            {title}
          </Text>
          <Text soft tone={error ? 'danger' : undefined} centered>
            {error ?? message}
          </Text>
        </Column>
        <PinDots
          filledCount={digits.length}
          dotCount={length ?? Math.max(PIN_DIGITS.min, digits.length)}
        />
      </Column>
      <View style={isSubmitting && styles.nonInteractive}>
        <Keypad
          onDigit={addDigit}
          onErase={() => setDigits(digits.slice(0, -1))}
          extraKey={extraKey}
          disabled={!!disabledReason}
          compact={isShortScreen}
        />
      </View>
    </Screen>
  );
}

function IconBadge({ icon, tone }: FeatureIcon): ReactNode {
  return (
    <View style={[useStyles().badge, { backgroundColor: useTheme().tones[tone].fill }]}>
      <Icon name={icon} size="large" tone={tone} />
    </View>
  );
}

function PinDots({ filledCount, dotCount }: { filledCount: number; dotCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={`${counted(filledCount, 'digit')} typed`} gap="lg">
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  badge: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 3,
    borderColor: theme.floating,
    boxShadow: theme.shadow.card,
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: theme.softText,
  },
  filledDot: { backgroundColor: theme.action, borderColor: theme.action },
  nonInteractive: { pointerEvents: 'none' },
}));
