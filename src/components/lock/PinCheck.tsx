import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Problem } from '@/domain/problem';
import { counted } from '@/domain/text';
import { useApp } from '@/state/hooks';
import { useHasBiometrics, useLockStatus } from '@/state/lock/hooks';
import { Button } from '@/ui/Button';
import { useAttempt } from '@/ui/useAttempt';
import type { EmblemLook } from './Emblem';
import type { IconKey } from './Keypad';
import { PinScreen } from './PinScreen';
import { PinSetup } from './PinSetup';
import { ResetNotice } from './ResetNotice';
import { useForgotPin } from './useForgotPin';

interface PinCheckProps {
  look: EmblemLook;
  message: string;
  /** What the system's prompt says. Without it, only the PIN passes. */
  biometricPrompt?: string;
  onPass?(): unknown;
  onBack: (() => unknown) | false;
}

/** Asks for the PIN, with the wait after wrong ones and the way out for a forgotten one. */
export function PinCheck(props: PinCheckProps): ReactNode {
  const { look, message, biometricPrompt, onPass, onBack } = props;
  const { lock } = useApp().privacy;
  const { pinLength, biometrics, secondsToWait, resetAskedAt, isAway } = useLockStatus();
  const { run } = useAttempt();
  const [isResetting, setIsResetting] = useState(false);
  const forgotPin = useForgotPin(() => setIsResetting(true));
  const prompt = useHasBiometrics() && biometrics ? biometricPrompt : undefined;
  const mustWait = secondsToWait > 0;

  const biometricKey: IconKey = {
    label: 'Use face or fingerprint',
    icon: 'finger-print-outline',
    onPress: () => run(async () => prompt && (await lock.tryBiometrics(prompt)) && onPass?.()),
  };

  // A face that passed at once would whisk away the notice that somebody asked for a new PIN.
  const shouldPrompt = !!prompt && !isAway && resetAskedAt === null;
  const hasPrompted = useRef(false);
  const promptNow = useEffectEvent(biometricKey.onPress);
  useEffect(() => {
    if (!shouldPrompt || hasPrompted.current) return;
    hasPrompted.current = true;
    promptNow();
  }, [shouldPrompt]);

  async function check(pin: string): Promise<unknown> {
    if (await lock.tryPin(pin)) return onPass?.();
    const { triesLeft } = lock.status.getState();
    throw new Problem(`Wrong PIN. ${counted(triesLeft, 'try', 'tries')} before a wait.`);
  }

  if (isResetting) {
    const leave = () => setIsResetting(false);
    return (
      <PinSetup
        look={look}
        title="Choose a new PIN"
        onDone={() => run(async () => onPass?.()).then(leave)}
        onBack={leave}
      />
    );
  }
  return (
    <PinScreen
      look={look}
      title={mustWait ? 'Too many tries' : 'Enter your PIN'}
      message={message}
      length={pinLength ?? undefined}
      onPin={check}
      onBack={onBack}
      blocker={mustWait ? `Try again in ${counted(secondsToWait, 'second')}.` : undefined}
      extraKey={prompt ? biometricKey : undefined}
      notice={resetAskedAt !== null && <ResetNotice />}
      footer={<Button variant="quiet" {...forgotPin} />}
    />
  );
}
