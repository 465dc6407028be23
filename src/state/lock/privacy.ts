import type { Core } from '../core';
import { createVault, type Vault } from '../vault/vault';
import { openLock, type Lock } from './lock';
import { createNotes } from './notes';

// Catching up may read every record, so the first screen's reads go first.
const CATCH_UP_AFTER_MS = 300;

export interface Privacy {
  lock: Lock;
  vault: Vault;
  /** The PIN goes too, unless it still has a vault to guard. */
  turnLockOff(): Promise<void>;
  start(): void;
}

export async function openPrivacy(core: Core): Promise<Privacy> {
  const notes = createNotes(core);
  const lock = await openLock(core, notes);
  const vault = createVault(core, notes);

  let isGuarded: boolean | undefined;
  function guardScreen(): void {
    const isDue = lock.status.getState().enabled || vault.door.status.getState().isOpen;
    if (isDue === isGuarded) return;
    isGuarded = isDue;
    core.services.screenGuard.setCovered(isDue).catch(() => (isGuarded = undefined));
  }

  return {
    lock,
    vault,
    turnLockOff: async () =>
      (await vault.keys.holdsAny()) ? lock.configure({ enabled: false }) : lock.removePin(),
    start() {
      guardScreen();
      core.onClose(lock.status.subscribe(guardScreen));
      core.onClose(vault.door.status.subscribe(guardScreen));
      // What can't be done now is done at the next launch.
      void Promise.allSettled([lock.lookForLostPin(), vault.start()]);
      const timer = setTimeout(() => vault.catchUp().catch(() => undefined), CATCH_UP_AFTER_MS);
      core.onClose(() => clearTimeout(timer));
    },
  };
}
