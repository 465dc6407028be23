import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { PlainStack } from '@/ui/navigation';
import { Overlays } from '@/ui/Overlays';
import { VaultGate } from './VaultGate';

/** It has its own overlays, so that the gate also covers an open sheet. */
export function VaultLayout(): ReactNode {
  const navigation = useNavigation();

  // `router.back` would only pop the inner stack, which the gate covers.
  function leaveVault(): void {
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/start');
  }

  return (
    <VaultGate onBack={leaveVault}>
      <Overlays>
        <PlainStack />
      </Overlays>
    </VaultGate>
  );
}
