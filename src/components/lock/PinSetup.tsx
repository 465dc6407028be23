import { useState, type ReactNode } from 'react';
import { PIN_DIGITS } from '@/domain/lock';
import { Problem } from '@/domain/problem';
import { useApp } from '@/state/hooks';
import type { LockOptions } from '@/state/lock/lock';
import type { EmblemLook } from './Emblem';
import { PinScreen } from './PinScreen';

interface PinSetupProps {
  look: EmblemLook;
  title: string;
  notice?: ReactNode;
  /** Saved along with the PIN. */
  options?: Partial<LockOptions>;
  onDone(): unknown;
  onBack(): unknown;
}

/** Asks for a new PIN twice, and saves it. */
export function PinSetup({ title, options, onDone, ...screen }: PinSetupProps): ReactNode {
  const { privacy, services } = useApp();
  const [chosen, setChosen] = useState<string>();

  async function confirm(pin: string): Promise<void> {
    if (pin !== chosen) {
      setChosen(undefined);
      throw new Problem("Those didn't match. Start again.");
    }
    await privacy.lock.setPin(pin, options);
    services.system.haptic('success');
    onDone();
  }

  return (
    <PinScreen
      {...screen}
      title={chosen ? 'Enter it again' : title}
      message={chosen ? 'Just to be sure.' : `Use ${PIN_DIGITS.min} to ${PIN_DIGITS.max} digits.`}
      length={chosen?.length}
      onPin={chosen ? confirm : setChosen}
    />
  );
}
