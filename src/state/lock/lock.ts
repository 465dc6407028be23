// The PIN, which the app lock and the vault share. Its hash, the count of wrong tries and the lockout
// are all in the `lock` secret. A try is stored before it is checked, so a kill can't undo the count.
import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import {
  BACKGROUND_TIMEOUT_MS,
  countTriesBeforeLockout,
  getPinResetStatus,
  getRemainingLockoutMs,
} from '@/domain/lock';
import { Problem } from '@/domain/problem';
import type { Core } from '../core';
import type { Watched } from '../stored';
import { watchBackgroundTime } from './backgroundTime';
import type { LaunchState } from './launchState';

interface LockOptions {
  enabled: boolean;
  biometrics: boolean;
}

interface LockSecret extends LockOptions {
  pin: { salt: string; hash: string; length: number } | null;
  wrongTries: number;
  /** When the current lockout began. */
  waitingSince: number | null;
  resetAskedAt: number | null;
}

export interface LockStatus extends LockOptions, Pick<LockSecret, 'resetAskedAt'> {
  /** Null while there is no PIN. */
  pinLength: number | null;
  triesLeft: number;
  lockoutSeconds: number;
  locked: boolean;
  /** False in the app switcher, under a system prompt and in the background. */
  isAppActive: boolean;
  /** The lock was on, but the phone was restored without its secure storage. */
  isPinLost: boolean;
}

export interface Lock {
  status: Watched<LockStatus>;
  /** The right PIN unlocks the app, clears the count and cancels a reset. False during a lockout. */
  tryPin(pin: string): Promise<boolean>;
  tryBiometrics(prompt: string): Promise<boolean>;
  /** Sets the first PIN. Rejects if there is one. */
  setPin(pin: string, options?: Partial<LockOptions>): Promise<void>;
  /** Call it only after `tryPin` passed, or `askForNewPin` returned `ready`. */
  replacePin(pin: string): Promise<void>;
  configure(options: Partial<LockOptions>): Promise<void>;
  removePin(): Promise<void>;
  /**
   * Starts the 24-hour reset delay or, once it is over, returns `ready`. `syncClock` updates the
   * corrected time, where there is a server to ask.
   */
  askForNewPin(syncClock: () => Promise<void>): Promise<'refused' | 'waiting' | 'ready'>;
  detectLostPin(): Promise<void>;
  acknowledgeLostPin(): Promise<void>;
}

const NO_FAILURES = { wrongTries: 0, waitingSince: null, resetAskedAt: null };
const NO_LOCK: LockSecret = { ...NO_FAILURES, pin: null, enabled: false, biometrics: false };

export async function openLock(core: Core, launchState: LaunchState): Promise<Lock> {
  const { secrets, crypto, ownerCheck, system } = core.services;
  let secret: LockSecret = { ...NO_LOCK, ...JSON.parse((await secrets.read('lock')) ?? '{}') };
  let lockoutTimer: ReturnType<typeof setTimeout> | undefined;
  const runExclusive = pLimit(1);

  const getStoredStatus = () => ({
    enabled: secret.enabled,
    biometrics: secret.biometrics,
    resetAskedAt: secret.resetAskedAt,
    pinLength: secret.pin?.length ?? null,
    triesLeft: countTriesBeforeLockout(secret.wrongTries),
  });
  const status = createStore<LockStatus>(() => ({
    ...getStoredStatus(),
    lockoutSeconds: 0,
    locked: secret.enabled,
    isAppActive: system.presence.getState() === 'active',
    isPinLost: false,
  }));
  const isLockedOut = () => status.getState().lockoutSeconds > 0;
  const hashPin = async (pin: string, salt: string) =>
    fromByteArray(await crypto.sha256(new TextEncoder().encode(salt + pin)));

  async function writeSecret(change: Partial<LockSecret>): Promise<void> {
    const next = { ...secret, ...change };
    if (change.enabled === false) await launchState.update({ lockWasOn: false });
    await secrets.write('lock', JSON.stringify(next));
    secret = next;
    // If this fails, `detectLostPin` repeats it at the next launch.
    if (change.enabled) await launchState.update({ lockWasOn: true }).catch(() => undefined);
  }

  function updateLock(change: Partial<LockSecret>): Promise<void> {
    return runExclusive(async () => {
      await writeSecret(change);
      status.setState(getStoredStatus());
    });
  }

  function startLockout(wallElapsedMs: number): void {
    const endsAt = performance.now() + getRemainingLockoutMs(secret.wrongTries, wallElapsedMs);
    function updateCountdown(): void {
      const remainingMs = Math.max(0, endsAt - performance.now());
      status.setState({ lockoutSeconds: Math.ceil(remainingMs / 1000) });
      if (remainingMs > 0) {
        lockoutTimer = setTimeout(updateCountdown, Math.ceil(remainingMs % 1000) || 1000);
      } else {
        // If this write fails, the next launch only repeats the lockout.
        updateLock({ waitingSince: null }).catch(() => undefined);
      }
    }
    updateCountdown();
  }

  async function tryPin(enteredPin: string): Promise<boolean> {
    const { pin, wrongTries } = secret;
    if (!pin || isLockedOut()) return false;
    const isLastTry = countTriesBeforeLockout(wrongTries) === 1;
    await writeSecret({
      wrongTries: wrongTries + 1,
      waitingSince: isLastTry ? system.now() : null,
    });
    const isCorrect = (await hashPin(enteredPin, pin.salt)) === pin.hash;
    if (isCorrect) await writeSecret(NO_FAILURES);
    else if (isLastTry) startLockout(0);
    status.setState({ ...getStoredStatus(), ...(isCorrect && { locked: false }) });
    return isCorrect;
  }

  async function storePin(newPin: string, options?: Partial<LockOptions>): Promise<void> {
    const salt = fromByteArray(crypto.randomBytes(16));
    const pin = { salt, hash: await hashPin(newPin, salt), length: newPin.length };
    await updateLock({ ...NO_FAILURES, ...options, pin });
    clearTimeout(lockoutTimer);
    status.setState({ locked: false, lockoutSeconds: 0 });
  }

  if (secret.waitingSince !== null) startLockout(system.now() - secret.waitingSince);
  core.onClose(() => clearTimeout(lockoutTimer));
  // A single update, so that no render sees the app active but not yet locked.
  watchBackgroundTime(core, BACKGROUND_TIMEOUT_MS, (presence, hasTimedOut) =>
    status.setState(({ locked, enabled }) => ({
      isAppActive: presence === 'active',
      locked: locked || (enabled && hasTimedOut),
    })),
  );

  return {
    status,
    tryPin: (pin) => runExclusive(tryPin, pin),
    async tryBiometrics(prompt) {
      const hasPassed =
        secret.biometrics && !isLockedOut() && (await ownerCheck.byBiometrics(prompt));
      if (hasPassed) status.setState({ locked: false });
      return hasPassed;
    },
    async setPin(pin, options) {
      if (secret.pin) throw new Problem('You already have a PIN.');
      await storePin(pin, options);
    },
    replacePin: (pin) => storePin(pin),
    configure: updateLock,
    removePin: () => updateLock(NO_LOCK),
    async askForNewPin(syncClock) {
      if (!(await ownerCheck.byPhoneLock('Confirm that this is your phone'))) return 'refused';
      await syncClock();
      const now = core.edits.correctedNow();
      const resetStatus = getPinResetStatus(secret.resetAskedAt, now);
      if (resetStatus === 'ready' || resetStatus === 'waiting') return resetStatus;
      await updateLock({ resetAskedAt: now });
      return 'waiting';
    },
    async detectLostPin() {
      const { lockWasOn } = await launchState.read();
      if (secret.enabled) await launchState.update({ lockWasOn: true });
      else if (lockWasOn) status.setState({ isPinLost: true });
    },
    async acknowledgeLostPin() {
      status.setState({ isPinLost: false });
      await launchState.update({ lockWasOn: secret.enabled });
    },
  };
}
