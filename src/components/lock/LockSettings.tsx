import { useState, type ReactNode } from 'react';
import { Problem } from '@/domain/problem';
import { useApp } from '@/state/hooks';
import { useHasBiometrics, useLockStatus, useOnBackground } from '@/state/lock/hooks';
import { Illustration } from '@/ui/Illustration';
import { ListGroup, ListRow, ToggleRow } from '@/ui/ListRow';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';
import { LOCK_ICON } from './icons';
import { PinChange } from './PinChange';
import { PinCheck } from './PinCheck';
import { PinResetNotice } from './PinResetNotice';
import { PinSetup } from './PinSetup';

type Step =
  | { name: 'options' | 'firstPin' | 'currentPin' | 'newPin' }
  | { name: 'confirmChange'; message: string; applyChange(): Promise<void> };

export function LockSettings(): ReactNode {
  const { privacy, services } = useApp();
  const { lock } = privacy;
  const { enabled, biometrics, pinLength } = useLockStatus();
  const hasBiometrics = useHasBiometrics();
  const { toast } = useOverlays();
  const { run } = useAttempt();
  const [step, setStep] = useState<Step>({ name: 'options' });
  const [wasPinJustSet, setWasPinJustSet] = useState(false);
  useOnBackground(() => setWasPinJustSet(false));

  const showOptions = () => setStep({ name: 'options' });
  const confirmWithPin = (message: string, applyChange: () => Promise<void>) =>
    setStep({ name: 'confirmChange', message, applyChange });

  function toggleLock(isOn: boolean): void {
    if (!isOn) confirmWithPin('To turn the lock off.', privacy.turnLockOff);
    else if (pinLength === null) setStep({ name: 'firstPin' });
    else confirmWithPin("It's the same as your vault's.", () => lock.configure({ enabled: true }));
  }

  async function setFirstPin(pin: string): Promise<void> {
    await lock.setPin(pin, { enabled: true });
    setWasPinJustSet(true);
    showOptions();
  }

  async function enableBiometrics(): Promise<void> {
    if (!(await services.ownerCheck.byBiometrics('Use this to unlock Fondays'))) {
      throw new Problem("Your face or fingerprint wasn't recognised, so this stays off.");
    }
    await lock.configure({ biometrics: true });
  }

  function toggleBiometrics(isOn: boolean): void {
    if (!isOn) void run(() => lock.configure({ biometrics: false }));
    else if (wasPinJustSet) void run(enableBiometrics);
    else confirmWithPin('To allow face or fingerprint.', enableBiometrics);
  }

  function finishPinChange(): void {
    showOptions();
    toast('PIN changed');
  }

  const pinScreen = { featureIcon: LOCK_ICON, onBack: showOptions };
  switch (step.name) {
    case 'firstPin':
      return <PinSetup {...pinScreen} title="Choose a PIN" onSubmit={setFirstPin} />;
    case 'confirmChange':
      return (
        <PinCheck
          {...pinScreen}
          message={step.message}
          onPass={() => run(step.applyChange).then(showOptions)}
        />
      );
    case 'currentPin':
      return (
        <PinCheck
          {...pinScreen}
          message="The one you use now."
          onPass={() => setStep({ name: 'newPin' })}
          onReset={finishPinChange}
        />
      );
    case 'newPin':
      return <PinChange {...pinScreen} onChanged={finishPinChange} />;
  }
  return (
    <Screen title="App lock" gap="lg">
      <PinResetNotice />
      <Illustration {...LOCK_ICON} />
      <Text soft centered>
        Asks for your PIN when Fondays opens, and after a minute away.
      </Text>
      <ListGroup>
        <ToggleRow {...LOCK_ICON} title="App lock" value={enabled} onChange={toggleLock} />
        {pinLength !== null && (hasBiometrics || biometrics) && (
          <ToggleRow
            title="Face or fingerprint"
            detail="Any saved on this phone"
            icon="finger-print-outline"
            tone="sky"
            value={biometrics}
            onChange={toggleBiometrics}
          />
        )}
        {pinLength !== null && (
          <ListRow
            title="Change PIN"
            detail="The vault uses it too"
            icon="keypad-outline"
            tone="lilac"
            onPress={() => setStep({ name: 'currentPin' })}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
