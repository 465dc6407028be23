import { useEffect, useState, type ReactNode } from 'react';
import { Problem } from '@/domain/problem';
import { useApp } from '@/state/hooks';
import { useHasBiometrics, useLockStatus } from '@/state/lock/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup, ListRow, ToggleRow } from '@/ui/ListRow';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { useAttempt } from '@/ui/useAttempt';
import { LOCK_LOOK } from './Emblem';
import { PinCheck } from './PinCheck';
import { PinSetup } from './PinSetup';
import { ResetNotice } from './ResetNotice';

type Step = { reason: string; onPass(): unknown } | 'firstPin' | 'newPin';

export function LockSettings(): ReactNode {
  const { privacy, services } = useApp();
  const { lock } = privacy;
  const { enabled, biometrics, pinLength } = useLockStatus();
  const hasBiometrics = useHasBiometrics();
  const { toast } = useOverlays();
  const { run } = useAttempt();
  const [step, setStep] = useState<Step>();
  const leave = () => setStep(undefined);

  // A check that was passed must not wait around for whoever picks the phone up next.
  useEffect(() => {
    if (step !== 'newPin') return undefined;
    return services.system.presence.subscribe((now) => now === 'background' && setStep(undefined));
  }, [services, step]);

  const afterPin = (reason: string, work: () => Promise<void>) =>
    setStep({ reason, onPass: () => run(work).then(leave) });

  function switchLock(isWanted: boolean): void {
    if (!isWanted) afterPin('To turn the lock off.', privacy.turnLockOff);
    else if (pinLength)
      afterPin("It's the same as your vault's.", () => lock.configure({ enabled: true }));
    else setStep('firstPin');
  }

  function switchBiometrics(isWanted: boolean): unknown {
    if (!isWanted) return run(() => lock.configure({ biometrics: false }));
    return afterPin('To allow face or fingerprint.', async () => {
      if (!(await services.ownerCheck.byBiometrics('Use this to unlock Fondays'))) {
        throw new Problem("Your face or fingerprint wasn't recognised, so this stays off.");
      }
      await lock.configure({ biometrics: true });
    });
  }

  if (typeof step === 'object') {
    return <PinCheck look={LOCK_LOOK} message={step.reason} onPass={step.onPass} onBack={leave} />;
  }
  if (step) {
    const isFirst = step === 'firstPin';
    return (
      <PinSetup
        look={LOCK_LOOK}
        title={isFirst ? 'Choose a PIN' : 'Choose a new PIN'}
        options={{ enabled: enabled || isFirst }}
        onBack={leave}
        onDone={() => {
          leave();
          if (!isFirst) toast('PIN changed');
        }}
      />
    );
  }
  return (
    <Screen title="App lock">
      <ResetNotice />
      <EmptyState
        {...LOCK_LOOK}
        title={enabled ? 'For your eyes only' : 'Keep it to yourself'}
        message="The lock asks for your PIN when Fondays opens, and after a minute away."
      />
      <ListGroup>
        <ToggleRow {...LOCK_LOOK} title="App lock" value={enabled} onChange={switchLock} />
        {pinLength !== null && (hasBiometrics || biometrics) && (
          <ToggleRow
            title="Face or fingerprint"
            detail="Any that this phone knows"
            icon="finger-print-outline"
            tone="sky"
            value={biometrics}
            onChange={switchBiometrics}
          />
        )}
        {pinLength !== null && (
          <ListRow
            title="Change PIN"
            detail="The vault uses it too"
            icon="keypad-outline"
            tone="lilac"
            onPress={() =>
              setStep({ reason: 'The one you use now.', onPass: () => setStep('newPin') })
            }
          />
        )}
      </ListGroup>
    </Screen>
  );
}
