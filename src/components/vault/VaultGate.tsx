import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { useLockStatus } from '@/state/lock/hooks';
import { useIsVaultOpen } from '@/state/vault/hooks';
import { goBack } from '@/ui/navigation';
import { Curtain } from '../lock/Curtain';
import { VAULT_LOOK } from '../lock/Emblem';
import { PinCheck } from '../lock/PinCheck';
import { FirstVaultPin } from './FirstVaultPin';

interface VaultGateProps {
  onBack?: () => unknown;
  children: ReactNode;
}

/**
 * A whole screen, which mounts its children once the user has passed the vault's check. Leaving the
 * screen or the app hides them until the next check, and they keep their state.
 */
export function VaultGate({ onBack = goBack, children }: VaultGateProps): ReactNode {
  const { door } = useApp().privacy.vault;
  const { pinLength, locked } = useLockStatus();
  const isFocused = useIsFocused();
  const [hasPassed, setHasPassed] = useState(false);
  const isOpen = useIsVaultOpen() && hasPassed;

  useEffect(() => (isFocused ? door.close : undefined), [door, isFocused]);
  useEffect(() => (isOpen ? () => void Image.clearMemoryCache() : undefined), [isOpen]);

  function open(): void {
    setHasPassed(true);
    door.open();
  }

  const check =
    pinLength === null ? (
      <FirstVaultPin onDone={open} onBack={onBack} />
    ) : (
      <PinCheck
        look={VAULT_LOOK}
        message="Your vault is locked."
        biometricPrompt="Open your vault"
        onPass={open}
        onBack={onBack}
      />
    );
  // Out of sight, the check would bring up the system's prompt over some other screen.
  const front = !isOpen && <>{isFocused && !locked && check}</>;
  return <Curtain front={front}>{hasPassed && children}</Curtain>;
}
