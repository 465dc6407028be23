import type { ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { useOnBackground } from '@/state/lock/hooks';
import type { FeatureIcon } from './icons';
import { PinSetup } from './PinSetup';

interface PinChangeProps {
  featureIcon: FeatureIcon;
  onChanged(): unknown;
  onBack(): unknown;
}

/** Replaces the PIN. Mount it only after a check of the current PIN, or a completed reset. */
export function PinChange({ onChanged, ...screen }: PinChangeProps): ReactNode {
  const { lock } = useApp().privacy;
  // The check must not stay valid for whoever picks the phone up next.
  useOnBackground(screen.onBack);
  return (
    <PinSetup
      {...screen}
      title="Choose a new PIN"
      onSubmit={(pin) => lock.replacePin(pin).then(onChanged)}
    />
  );
}
