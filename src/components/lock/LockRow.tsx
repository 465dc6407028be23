import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLockStatus } from '@/state/lock/hooks';
import { ListRow } from '@/ui/ListRow';
import { LOCK_LOOK } from './Emblem';

export function LockRow(): ReactNode {
  const { enabled, biometrics, resetAskedAt } = useLockStatus();
  const means = biometrics ? 'PIN, face or fingerprint' : 'PIN';
  const standing = enabled ? `On · ${means}` : 'Off';
  return (
    <ListRow
      {...LOCK_LOOK}
      title="App lock"
      detail={resetAskedAt === null ? standing : 'A new PIN was asked for'}
      onPress={() => router.navigate('/settings/lock')}
    />
  );
}
