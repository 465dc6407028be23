import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLockStatus } from '@/state/lock/hooks';
import { goBack } from '@/ui/navigation';
import { VAULT_LOOK } from '../lock/Emblem';
import { PinSetup } from '../lock/PinSetup';

interface FirstVaultPinProps {
  onDone?: () => unknown;
  onBack?: () => unknown;
}

export function FirstVaultPin({ onDone = goBack, onBack = goBack }: FirstVaultPinProps): ReactNode {
  const [hadPin] = useState(useLockStatus().pinLength !== null);
  // A link to this screen must be no way to replace a PIN.
  if (hadPin) return <Redirect href="/vault" />;
  return <PinSetup look={VAULT_LOOK} title="Choose a vault PIN" onDone={onDone} onBack={onBack} />;
}
