import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { getPinResetStatus, type PinResetStatus } from '@/domain/lock';
import { useApp } from '../hooks';
import type { LockStatus } from './lock';

export function useLockStatus(): LockStatus {
  return useStore(useApp().privacy.lock.status);
}

export function usePinResetStatus(): PinResetStatus {
  const { clock, edits } = useApp();
  const { resetAskedAt } = useLockStatus();
  return useStore(clock, () => getPinResetStatus(resetAskedAt, edits.correctedNow()));
}

export function useHasBiometrics(): boolean {
  const { ownerCheck } = useApp().services;
  const [hasBiometrics, setHasBiometrics] = useState(false);
  useEffect(() => {
    ownerCheck.hasBiometrics().then(setHasBiometrics, () => setHasBiometrics(false));
  }, [ownerCheck]);
  return hasBiometrics;
}

/** Calls `listener` each time the app goes to the background. */
export function useOnBackground(listener: () => unknown): void {
  const { presence } = useApp().services.system;
  const onBackground = useEffectEvent(listener);
  useEffect(
    () => presence.subscribe((current) => current === 'background' && onBackground()),
    [presence],
  );
}
