import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useApp } from '@/state/hooks';
import { useLockStatus } from '@/state/lock/hooks';
import { useIsVaultOpen } from '@/state/vault/hooks';
import { VAULT_ICON } from '../lock/icons';
import { PinCheck } from '../lock/PinCheck';
import { ScreenCover } from '../lock/ScreenCover';
import { FirstVaultPin } from './FirstVaultPin';

interface VaultGateProps {
  onBack(): unknown;
  children: ReactNode;
}

/**
 * A whole screen, which mounts `children` once the user has passed the vault's check. Leaving the
 * screen or the app hides them until the next check, and they keep their state.
 */
export function VaultGate({ onBack, children }: VaultGateProps): ReactNode {
  const { access } = useApp().privacy.vault;
  const { pinLength, locked } = useLockStatus();
  const isFocused = useIsFocused();
  const [hasPassed, setHasPassed] = useState(false);
  const isOpen = useIsVaultOpen() && hasPassed;

  useEffect(() => {
    if (!isFocused) return undefined;
    return access.close;
  }, [access, isFocused]);

  useEffect(() => {
    if (!isOpen) return undefined;
    return () => void Image.clearMemoryCache();
  }, [isOpen]);

  function openVault(): void {
    setHasPassed(true);
    access.open();
  }

  function renderCheck(): ReactNode {
    // A hidden check would show the biometric prompt over some other screen.
    if (!isFocused || locked) return null;
    if (pinLength === null) return <FirstVaultPin onDone={openVault} onBack={onBack} />;
    return (
      <PinCheck
        featureIcon={VAULT_ICON}
        message="Your vault is locked."
        biometricPrompt="Open your vault"
        onPass={openVault}
        onBack={onBack}
      />
    );
  }

  return (
    <ScreenCover isCovered={!isOpen} cover={renderCheck()}>
      {hasPassed && children}
    </ScreenCover>
  );
}
