// The vault's keys are random, and stay in secure storage. One becomes the account's when the user has
// saved its recovery code: a `vaultKey` record then carries it, sealed under that code. No key is ever
// dropped or replaced, so whatever this phone could once open, it still can.
import { fromByteArray, toByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { toInstant } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { Problem } from '@/domain/problem';
import { RECOVERY_CODE_LENGTH, recoveryCode, recoveryCodeFrom } from '@/domain/recoveryCode';
import type { Core } from '../core';
import type { Watched } from '../stored';

const KEY_BYTES = 32;

/** By key id. */
type Held = Record<string, { key: string; code: string }>;

export interface VaultKey {
  id: string;
  bytes: Uint8Array;
  code: string;
}

export interface Keys {
  /** Null until some call has read secure storage. */
  heldIds: Watched<string[] | null>;
  holdsAny(): Promise<boolean>;
  find(id: string): Promise<VaultKey | undefined>;
  /** The account's newest key among those that this phone holds. */
  ofAccount(): Promise<VaultKey | undefined>;
  /** The key to seal with: the account's, or else this phone's own, made on first use. */
  current(): Promise<VaultKey>;
  confirmCodeSaved(): Promise<void>;
  takeCode(typed: string): Promise<void>;
}

export function createKeys({ services: { secrets, crypto }, records, edits }: Core): Keys {
  const inTurn = pLimit(1);
  const heldIds = createStore<string[] | null>(() => null);
  let known: Held | undefined;

  function remember(keys: Held): Held {
    known = keys;
    heldIds.setState(Object.keys(keys), true);
    return keys;
  }

  async function held(): Promise<Held> {
    const stored = known ?? (JSON.parse((await secrets.read('vaultKeys')) ?? '{}') as Held);
    return known ?? remember(stored);
  }
  const accountKeys = () => records.entries(PERSONAL, 'vaultKey');
  const keyFromCode = (code: string) =>
    crypto.sha256(new TextEncoder().encode(`Fondays vault recovery ${code}`));

  async function hold(key: VaultKey): Promise<VaultKey> {
    const next = { ...(await held()), [key.id]: { key: fromByteArray(key.bytes), code: key.code } };
    await secrets.write('vaultKeys', JSON.stringify(next));
    remember(next);
    return key;
  }

  async function find(id = ''): Promise<VaultKey | undefined> {
    const found = (await held())[id];
    return found && { id, bytes: toByteArray(found.key), code: found.code };
  }

  async function ofAccount(): Promise<VaultKey | undefined> {
    const here = await held();
    return find((await accountKeys()).find(({ id }) => id in here)?.id);
  }

  const create = () =>
    hold({
      id: crypto.uuid(),
      bytes: crypto.randomBytes(KEY_BYTES),
      code: recoveryCodeFrom(crypto.randomBytes(RECOVERY_CODE_LENGTH)),
    });
  const own = async () => find(Object.keys(await held())[0]);
  const current = () => inTurn(async () => (await ofAccount()) ?? (await own()) ?? create());

  return {
    heldIds,
    find,
    ofAccount,
    current,
    holdsAny: async () => (await own()) !== undefined,
    async confirmCodeSaved() {
      const { id, bytes, code } = await current();
      const sealedKey = fromByteArray(await crypto.seal(bytes, await keyFromCode(code)));
      const createdAt = toInstant(edits.correctedNow());
      await edits.save({ journalId: PERSONAL, kind: 'vaultKey', id }, { sealedKey, createdAt });
    },
    async takeCode(typed) {
      const { data: code, error } = recoveryCode.safeParse(typed);
      if (error) throw new Problem(`${error.issues[0]?.message}.`);
      const opener = await keyFromCode(code);
      for (const { id, data } of await accountKeys()) {
        const bytes = await crypto.unseal(toByteArray(data.sealedKey), opener).catch(() => null);
        if (bytes) return void (await inTurn(hold, { id, bytes, code }));
      }
      throw new Problem("That code doesn't open this vault. Check it and try again.");
    },
  };
}
