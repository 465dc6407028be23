import { useState, type ReactNode } from 'react';
import { PIN_DIGITS } from '@/domain/lock';
import { Problem } from '@/domain/problem';
import { useApp } from '@/state/hooks';
import type { FeatureIcon } from './icons';
import { PinScreen } from './PinScreen';

interface PinSetupProps {
  featureIcon: FeatureIcon;
  title: string;
  notice?: ReactNode;
  onSubmit(pin: string): Promise<unknown>;
  onBack(): unknown;
}

/** Asks for a new PIN twice, and calls `onSubmit` if both entries match. */
export function PinSetup({ title, onSubmit, ...screen }: PinSetupProps): ReactNode {
  const { system } = useApp().services;
  const [firstEntry, setFirstEntry] = useState<string>();

  async function confirmPin(pin: string): Promise<void> {
    if (pin !== firstEntry) {
      setFirstEntry(undefined);
      throw new Problem("Those didn't match. Start again.");
    }
    await onSubmit(pin);
    system.haptic('success');
  }

  return (
    <PinScreen
      {...screen}
      title={firstEntry ? 'Enter it again' : title}
      message={
        firstEntry ? 'Just to be sure.' : `Use ${PIN_DIGITS.min} to ${PIN_DIGITS.max} digits.`
      }
      length={firstEntry?.length}
      onSubmit={firstEntry ? confirmPin : setFirstEntry}
    />
  );
}
