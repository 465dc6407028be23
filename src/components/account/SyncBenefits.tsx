import type { ReactNode } from 'react';
import { Points } from './Points';

export function SyncBenefits(): ReactNode {
  return (
    <Points
      title="With cloud sync"
      tone="sky"
      points={[
        ['shield-checkmark-outline', 'Your journal outlives a lost phone'],
        ['tablet-portrait-outline', 'It stays the same on all your devices'],
        ['heart-outline', 'You can link with your partner'],
      ]}
    />
  );
}
