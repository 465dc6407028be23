import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { useLockStatus } from '@/state/lock/hooks';
import { useEntries } from '@/state/recordHooks';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { VAULT_LOOK } from '../lock/Emblem';
import { PinSetup } from '../lock/PinSetup';

interface FirstVaultPinProps {
  onDone?: () => unknown;
  onBack?: () => unknown;
}

export function FirstVaultPin({ onDone = goBack, onBack = goBack }: FirstVaultPinProps): ReactNode {
  const [hadPin] = useState(useLockStatus().pinLength !== null);
  const notice = useEntries(PERSONAL, 'vaultPhoto').entries.length > 0 && (
    <Notice message="Your earlier PIN isn't on this phone, so it needs one of its own." />
  );
  // A link to this screen must be no way to replace a PIN.
  if (hadPin) return <Redirect href="/vault" />;
  return (
    <PinSetup
      look={VAULT_LOOK}
      title="Choose a vault PIN"
      notice={notice}
      onDone={onDone}
      onBack={onBack}
    />
  );
}
