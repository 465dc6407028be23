import type { Core } from '../core';
import { createVault, type Vault } from '../vault/vault';
import { createLaunchState } from './launchState';
import { openLock, type Lock } from './lock';

// `vault.catchUp` may read every record, so the first screen's reads go first.
const CATCH_UP_DELAY_MS = 300;

export interface Privacy {
  lock: Lock;
  vault: Vault;
  /** Also removes the PIN, unless the vault uses it. */
  turnLockOff(): Promise<void>;
  /** Resolves once the app is active and unlocked, with the vault open if `needsVault`, or on abort. */
  waitUntilUnlocked(options: { needsVault: boolean; signal: AbortSignal }): Promise<void>;
  start(): void;
}

export async function openPrivacy(core: Core): Promise<Privacy> {
  const launchState = createLaunchState(core);
  const lock = await openLock(core, launchState);
  const vault = createVault(core, launchState);

  /** Calls `listener` at each change of the lock or of vault access. */
  function subscribe(listener: () => void): () => void {
    const subscriptions = [
      lock.status.subscribe(listener),
      vault.access.status.subscribe(listener),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  let isCovered: boolean | undefined;
  function updateScreenGuard(): void {
    const shouldCover = lock.status.getState().enabled || vault.access.status.getState().isOpen;
    if (shouldCover === isCovered) return;
    isCovered = shouldCover;
    core.services.screenGuard.setCovered(shouldCover).catch(() => (isCovered = undefined));
  }

  function isUnlocked(needsVault: boolean): boolean {
    const { locked, isAppActive } = lock.status.getState();
    return isAppActive && !locked && (!needsVault || vault.access.status.getState().isOpen);
  }

  return {
    lock,
    vault,
    turnLockOff: async () =>
      (await vault.keys.hasAny()) ? lock.configure({ enabled: false }) : lock.removePin(),
    waitUntilUnlocked: ({ needsVault, signal }) =>
      new Promise((resolve) => {
        function resolveIfReady(): void {
          if (!signal.aborted && !isUnlocked(needsVault)) return;
          unsubscribe();
          signal.removeEventListener('abort', resolveIfReady);
          resolve();
        }
        const unsubscribe = subscribe(resolveIfReady);
        signal.addEventListener('abort', resolveIfReady);
        resolveIfReady();
      }),
    start() {
      updateScreenGuard();
      core.onClose(subscribe(updateScreenGuard));
      // Whatever fails here is retried at the next launch.
      void Promise.allSettled([lock.detectLostPin(), vault.start()]);
      const timer = setTimeout(() => vault.catchUp().catch(() => undefined), CATCH_UP_DELAY_MS);
      core.onClose(() => clearTimeout(timer));
    },
  };
}
