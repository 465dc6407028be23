// The PIN, which the app lock and the vault share. All that a guesser could use or would want to reset
// is in the one `lock` secret, and a try is stored there before it is checked.
import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { LOCKS_AFTER_MS, resetStanding, triesBeforeWait, waitLeftMs } from '@/domain/lock';
import type { Core } from '../core';
import type { Watched } from '../stored';
import { watchAbsence } from './absence';
import type { Notes } from './notes';

export interface LockOptions {
  enabled: boolean;
  biometrics: boolean;
}

interface LockSecret extends LockOptions {
  pin: { salt: string; hash: string; length: number } | null;
  wrongTries: number;
  waitingSince: number | null;
  resetAskedAt: number | null;
}

export interface LockStatus extends LockOptions, Pick<LockSecret, 'resetAskedAt'> {
  /** Null while there is no PIN. */
  pinLength: number | null;
  triesLeft: number;
  secondsToWait: number;
  locked: boolean;
  /** In the app switcher, under a system prompt or in the background. */
  isAway: boolean;
  /** The lock was on, but the PIN didn't come along when the phone was restored. */
  wasLost: boolean;
}

export interface Lock {
  status: Watched<LockStatus>;
  /** A pass unlocks the app, clears the count and cancels a reset. None passes during a wait. */
  tryPin(pin: string): Promise<boolean>;
  tryBiometrics(prompt: string): Promise<boolean>;
  setPin(pin: string, options?: Partial<LockOptions>): Promise<void>;
  configure(options: Partial<LockOptions>): Promise<void>;
  removePin(): Promise<void>;
  /**
   * Starts the 24 hours or, once they are over, says that a new PIN may be set. `checkClock` brings
   * the corrected time up to date, where there is a server to ask.
   */
  askForNewPin(checkClock: () => Promise<void>): Promise<'refused' | 'waiting' | 'ready'>;
  lookForLostPin(): Promise<void>;
  acceptLostPin(): Promise<void>;
}

const CLEARED = { wrongTries: 0, waitingSince: null, resetAskedAt: null };
const NO_LOCK: LockSecret = { ...CLEARED, pin: null, enabled: false, biometrics: false };

export async function openLock(core: Core, notes: Notes): Promise<Lock> {
  const { secrets, crypto, ownerCheck, system } = core.services;
  let secret: LockSecret = { ...NO_LOCK, ...JSON.parse((await secrets.read('lock')) ?? '{}') };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const inTurn = pLimit(1);

  const facts = () => ({
    enabled: secret.enabled,
    biometrics: secret.biometrics,
    resetAskedAt: secret.resetAskedAt,
    pinLength: secret.pin?.length ?? null,
    triesLeft: triesBeforeWait(secret.wrongTries),
  });
  const status = createStore<LockStatus>(() => ({
    ...facts(),
    secondsToWait: 0,
    locked: secret.enabled,
    isAway: system.presence.getState() !== 'active',
    wasLost: false,
  }));
  const mustWait = () => status.getState().secondsToWait > 0;
  const hashOf = async (pin: string, salt: string) =>
    fromByteArray(await crypto.sha256(new TextEncoder().encode(salt + pin)));

  async function save(change: Partial<LockSecret>): Promise<void> {
    const next = { ...secret, ...change };
    if (change.enabled === false) await notes.update({ lockWasOn: false });
    await secrets.write('lock', JSON.stringify(next));
    secret = next;
    // Each launch notes it again.
    if (change.enabled) await notes.update({ lockWasOn: true }).catch(() => undefined);
  }

  const change = (next: Partial<LockSecret>) =>
    inTurn(() => save(next).then(() => status.setState(facts())));

  function countDownTo(steadyEnd: number): void {
    clearTimeout(timer);
    const left = Math.max(0, steadyEnd - performance.now());
    status.setState({ secondsToWait: Math.ceil(left / 1000) });
    if (left > 0) timer = setTimeout(() => countDownTo(steadyEnd), Math.ceil(left % 1000) || 1000);
    // If this isn't stored, the next launch merely waits again.
    else change({ waitingSince: null }).catch(() => undefined);
  }

  async function tryPin(typed: string): Promise<boolean> {
    const { pin, wrongTries } = secret;
    if (!pin || mustWait()) return false;
    const isLast = triesBeforeWait(wrongTries) === 1;
    await save({ wrongTries: wrongTries + 1, waitingSince: isLast ? system.now() : null });
    const isRight = (await hashOf(typed, pin.salt)) === pin.hash;
    if (isRight) await save(CLEARED);
    else if (isLast) countDownTo(performance.now() + waitLeftMs(secret.wrongTries));
    status.setState({ ...facts(), ...(isRight && { locked: false }) });
    return isRight;
  }

  if (secret.waitingSince !== null) {
    const closedFor = system.now() - secret.waitingSince;
    countDownTo(performance.now() + waitLeftMs(secret.wrongTries, closedFor));
  }
  core.onClose(() => clearTimeout(timer));
  // One change of state, so that the cover never lifts before the lock is down.
  watchAbsence(core, (presence, wasAwayFor) =>
    status.setState(({ locked, enabled }) => ({
      isAway: presence !== 'active',
      locked: locked || (enabled && wasAwayFor(LOCKS_AFTER_MS)),
    })),
  );

  return {
    status,
    tryPin: (pin) => inTurn(tryPin, pin),
    async tryBiometrics(prompt) {
      const passed = secret.biometrics && !mustWait() && (await ownerCheck.byBiometrics(prompt));
      if (passed) status.setState({ locked: false });
      return passed;
    },
    async setPin(typed, options) {
      const salt = fromByteArray(crypto.randomBytes(16));
      const pin = { salt, hash: await hashOf(typed, salt), length: typed.length };
      await change({ ...CLEARED, ...options, pin });
      clearTimeout(timer);
      status.setState({ locked: false, secondsToWait: 0 });
    },
    configure: change,
    removePin: () => change(NO_LOCK),
    async askForNewPin(checkClock) {
      if (!(await ownerCheck.byPhoneLock('Confirm that this is your phone'))) return 'refused';
      await checkClock();
      const now = core.edits.correctedNow();
      const standing = resetStanding(secret.resetAskedAt, now);
      if (standing === 'ready' || standing === 'waiting') return standing;
      await change({ resetAskedAt: now });
      return 'waiting';
    },
    async lookForLostPin() {
      const { lockWasOn } = await notes.read();
      if (secret.enabled) await notes.update({ lockWasOn: true });
      else if (lockWasOn) status.setState({ wasLost: true });
    },
    async acceptLostPin() {
      status.setState({ wasLost: false });
      await notes.update({ lockWasOn: secret.enabled });
    },
  };
}
