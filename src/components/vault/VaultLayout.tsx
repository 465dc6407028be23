import type { ReactNode } from 'react';
import { PlainStack } from '@/ui/navigation';
import { Overlays } from '@/ui/Overlays';
import { VaultGate } from './VaultGate';

/** It has overlays of its own, so that an open sheet goes behind the gate with its screen. */
export function VaultLayout(): ReactNode {
  return (
    <VaultGate>
      <Overlays>
        <PlainStack />
      </Overlays>
    </VaultGate>
  );
}
