import { useState, type ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { LOCK_ICON } from './icons';
import { PinSetup } from './PinSetup';

/** For a phone that was restored with its journal but without its secure storage. */
export function LostPinScreen(): ReactNode {
  const { lock } = useApp().privacy;
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  // If this write fails, the next launch shows this screen again.
  const dismissScreen = () => lock.acknowledgeLostPin().catch(() => undefined);

  if (isChoosingPin) {
    return (
      <PinSetup
        featureIcon={LOCK_ICON}
        title="Choose a new PIN"
        onSubmit={(pin) => lock.setPin(pin, { enabled: true }).then(dismissScreen)}
        onBack={() => setIsChoosingPin(false)}
      />
    );
  }
  const footer = (
    <>
      <Button label="Choose a new PIN" onPress={() => setIsChoosingPin(true)} />
      <Button label="Not now" variant="quiet" onPress={dismissScreen} />
    </>
  );
  return (
    <Screen onBack={false} centered footer={footer}>
      <EmptyState
        {...LOCK_ICON}
        title="Your app lock is off"
        message="Your journal came over to this phone, but your PIN didn't. Choose a new one to lock it again."
      />
    </Screen>
  );
}
