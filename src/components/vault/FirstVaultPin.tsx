import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { useApp } from '@/state/hooks';
import { useLockStatus } from '@/state/lock/hooks';
import { useEntries } from '@/state/recordHooks';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { VAULT_ICON } from '../lock/icons';
import { PinSetup } from '../lock/PinSetup';

interface FirstVaultPinProps {
  onDone?: () => unknown;
  onBack?: () => unknown;
}

export function FirstVaultPin({ onDone = goBack, onBack = goBack }: FirstVaultPinProps): ReactNode {
  const { lock } = useApp().privacy;
  const [hadPinOnMount] = useState(useLockStatus().pinLength !== null);
  const hasPhotos = useEntries(PERSONAL, 'vaultPhoto').entries.length > 0;
  if (hadPinOnMount) return <Redirect href="/vault" />;
  return (
    <PinSetup
      featureIcon={VAULT_ICON}
      title="Choose a vault PIN"
      notice={
        hasPhotos && (
          <Notice message="Each phone has its own PIN. You can choose the same one again." />
        )
      }
      onSubmit={(pin) => lock.setPin(pin).then(onDone)}
      onBack={onBack}
    />
  );
}
