import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { resetStanding, type ResetStanding } from '@/domain/lock';
import { useApp } from '../hooks';
import type { LockStatus } from './lock';

export function useLockStatus(): LockStatus {
  return useStore(useApp().privacy.lock.status);
}

export function useResetStanding(): ResetStanding {
  const { clock, edits } = useApp();
  const { resetAskedAt } = useLockStatus();
  return useStore(clock, () => resetStanding(resetAskedAt, edits.correctedNow()));
}

export function useHasBiometrics(): boolean {
  const { ownerCheck } = useApp().services;
  const [isThere, setIsThere] = useState(false);
  useEffect(() => {
    ownerCheck.hasBiometrics().then(setIsThere, () => setIsThere(false));
  }, [ownerCheck]);
  return isThere;
}
