import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLockStatus } from '@/state/lock/hooks';
import type { LockStatus } from '@/state/lock/lock';
import { ListRow } from '@/ui/ListRow';
import { LOCK_ICON } from './icons';

function describeLock({ enabled, biometrics, resetAskedAt }: LockStatus): string {
  if (resetAskedAt !== null) return 'Someone tapped Forgot PIN';
  if (!enabled) return 'Off';
  return biometrics ? 'On · PIN, face or fingerprint' : 'On · PIN';
}

export function LockRow(): ReactNode {
  return (
    <ListRow
      {...LOCK_ICON}
      title="App lock"
      detail={describeLock(useLockStatus())}
      onPress={() => router.navigate('/settings/lock')}
    />
  );
}
