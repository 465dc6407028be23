// The whole backend in memory, on the same domain rules as the server. It has no rate limits and no
// housekeeping. `faultyLink` makes it, or the real one, fail or delay on command.
import { randomUUID } from 'node:crypto';
import { toInstant } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { LIMITS, SIGN_IN_CODE_LENGTH } from '@/domain/sync/protocol';
import { unreachable } from '@/services/backend/backend';
import { drawCode } from '../../server/src/lib/secrets';
import { newJournal } from './memoryJournal';
import { memorySession, refuse } from './memorySession';

export function memoryServer({ recordsPerPull = LIMITS.recordsPerPull } = {}) {
  let db = { copy: 0, recordsPerPull, userIds: new Map(), devices: [], journals: [] };
  const codes = new Map();
  const waitingPulls = new Set();
  const wakePulls = () => waitingPulls.forEach((wake) => wake());

  function sessionFor(token) {
    const device = db.devices.find((known) => known.token === token) ?? refuse('signed_out');
    if (db.userIds.get(device.email) !== device.userId) refuse('account_deleted');
    return memorySession(db, device);
  }

  function nextWrite(withinMs, signal) {
    return new Promise((resolve) => {
      const timer = setTimeout(wake, withinMs);
      function wake() {
        clearTimeout(timer);
        waitingPulls.delete(wake);
        signal?.removeEventListener('abort', wake);
        resolve();
      }
      waitingPulls.add(wake);
      signal?.addEventListener('abort', wake);
    });
  }

  async function pull(token, since, waitSeconds, signal) {
    const deadline = Date.now() + waitSeconds * 1000;
    while (!signal?.aborted) {
      const page = sessionFor(token).pull(since);
      if (page.cursor !== since || Date.now() >= deadline) return page;
      await nextWrite(deadline - Date.now(), signal);
    }
    throw unreachable();
  }

  async function call(token, name, args) {
    if (name === 'pull') return pull(token, ...args);
    const reply = sessionFor(token)[name](...args);
    wakePulls();
    return reply;
  }

  const callNames = Object.keys(memorySession(db, {}));
  const backend = {
    requestCode: async (email) =>
      void codes.set(email, drawCode('0123456789', SIGN_IN_CODE_LENGTH)),
    async signIn({ email, code, deviceName: name }) {
      if (codes.get(email) !== code) refuse('wrong_code');
      codes.delete(email);
      if (!db.userIds.has(email)) {
        db.userIds.set(email, randomUUID());
        db.journals.push(newJournal(PERSONAL, db.userIds.get(email)));
      }
      const reply = { token: randomUUID(), userId: db.userIds.get(email) };
      db.devices.push({
        ...reply,
        id: randomUUID(),
        email,
        name,
        signedInAt: toInstant(Date.now()),
      });
      return reply;
    },
    session: (token) =>
      Object.fromEntries(callNames.map((name) => [name, (...args) => call(token, name, args)])),
  };

  return {
    backend,
    codeFor: (email) => codes.get(email),
    /** Gives the function that puts the backup back. */
    async backUp() {
      const backup = structuredClone(db);
      return async () => {
        db = { ...structuredClone(backup), copy: db.copy + 1 };
        wakePulls();
      };
    },
    stop: async () => {},
  };
}
