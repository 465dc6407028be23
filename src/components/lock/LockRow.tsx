import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLockStatus } from '@/state/lock/hooks';
import { ListRow } from '@/ui/ListRow';
import { LOCK_LOOK } from './Emblem';

export function LockRow(): ReactNode {
  const { enabled, biometrics } = useLockStatus();
  const means = biometrics ? 'PIN, face or fingerprint' : 'PIN';
  return (
    <ListRow
      {...LOCK_LOOK}
      title="App lock"
      detail={enabled ? `On · ${means}` : 'Off'}
      onPress={() => router.navigate('/settings/lock')}
    />
  );
}
