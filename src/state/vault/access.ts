import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@/domain/days';
import type { Core } from '../core';
import { watchBackgroundTime } from '../lock/backgroundTime';
import type { Watched } from '../stored';

const KEEP_OPEN_TIMEOUT_MS = 3 * MINUTE_MS;

/** Whether the vault may be on screen. It closes as soon as the app goes to the background. */
export interface VaultAccess {
  status: Watched<{ isOpen: boolean }>;
  /** Call it only after a PIN or biometric check has passed. */
  open(): void;
  close(): void;
  /** For the photo picker, which on Android puts the app in the background. */
  keepOpenDuring<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createVaultAccess(core: Core): VaultAccess {
  const { presence } = core.services.system;
  const status = createStore(() => ({ isOpen: false }));
  const close = () => status.setState({ isOpen: false });
  let operationCount = 0;

  watchBackgroundTime(core, KEEP_OPEN_TIMEOUT_MS, (current, hasTimedOut) => {
    if (hasTimedOut || (current === 'background' && operationCount === 0)) close();
  });

  return {
    status,
    close,
    open: () => status.setState({ isOpen: presence.getState() !== 'background' }),
    keepOpenDuring(operation) {
      operationCount++;
      return operation().finally(() => operationCount--);
    },
  };
}
