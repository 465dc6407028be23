import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Problem } from '@/domain/problem';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { useHasBiometrics, useLockStatus } from '@/state/lock/hooks';
import { useAttempt } from '@/ui/useAttempt';
import { ForgotPinButton } from './ForgotPinButton';
import type { FeatureIcon } from './icons';
import type { IconKey } from './Keypad';
import { PinChange } from './PinChange';
import { PinResetNotice } from './PinResetNotice';
import { PinScreen } from './PinScreen';

interface PinCheckProps {
  featureIcon: FeatureIcon;
  message: string;
  /** The text of the system's prompt. Without it, only the PIN passes. */
  biometricPrompt?: string;
  onPass?(): unknown;
  /** Called after a forgotten PIN was replaced. Defaults to `onPass`. */
  onReset?(): unknown;
  onBack: (() => unknown) | false;
}

/** Asks for the PIN, with the lockout after wrong tries and the reset of a forgotten one. */
export function PinCheck(props: PinCheckProps): ReactNode {
  const { featureIcon, message, biometricPrompt, onPass, onReset = onPass, onBack } = props;
  const { lock } = useApp().privacy;
  const { pinLength, biometrics, lockoutSeconds, resetAskedAt, isAppActive } = useLockStatus();
  const { run } = useAttempt();
  const [isResetting, setIsResetting] = useState(false);
  const prompt = useHasBiometrics() && biometrics ? biometricPrompt : undefined;
  const isLockedOut = lockoutSeconds > 0;

  async function checkBiometrics(): Promise<void> {
    if (prompt && (await lock.tryBiometrics(prompt))) await onPass?.();
  }

  async function checkPin(pin: string): Promise<unknown> {
    if (await lock.tryPin(pin)) return onPass?.();
    const { triesLeft } = lock.status.getState();
    throw new Problem(`Wrong PIN. ${counted(triesLeft, 'try', 'tries')} before a wait.`);
  }

  // During a reset request, an automatic prompt would unlock before the owner sees the notice.
  const shouldPrompt = !!prompt && isAppActive && resetAskedAt === null;
  const hasPrompted = useRef(false);
  const showPrompt = useEffectEvent(() => run(checkBiometrics));
  useEffect(() => {
    if (!shouldPrompt || hasPrompted.current) return;
    hasPrompted.current = true;
    void showPrompt();
  }, [shouldPrompt]);

  function finishReset(): unknown {
    setIsResetting(false);
    return onReset?.();
  }

  if (isResetting) {
    return (
      <PinChange
        featureIcon={featureIcon}
        onChanged={finishReset}
        onBack={() => setIsResetting(false)}
      />
    );
  }
  const biometricKey: IconKey = {
    label: 'Use face or fingerprint',
    icon: 'finger-print-outline',
    onPress: () => run(checkBiometrics),
  };
  return (
    <PinScreen
      featureIcon={featureIcon}
      title={isLockedOut ? 'Too many tries' : 'Enter your PIN'}
      message={message}
      length={pinLength ?? undefined}
      onSubmit={checkPin}
      onBack={onBack}
      disabledReason={
        isLockedOut ? `Try again in ${counted(lockoutSeconds, 'second')}.` : undefined
      }
      extraKey={prompt ? biometricKey : undefined}
      notice={resetAskedAt !== null && <PinResetNotice />}
      footer={<ForgotPinButton onResetAllowed={() => setIsResetting(true)} />}
    />
  );
}
