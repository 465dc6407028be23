// The vault's keys are random, and stay in secure storage. One becomes the account's when the user has
// saved its recovery code: a `vaultKey` record then carries it, sealed under that code. No key is ever
// removed or replaced, so this device can always open what it once could.
import { fromByteArray, toByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { toInstant } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import { Problem } from '@/domain/problem';
import { encodeRecoveryCode, RECOVERY_CODE_LENGTH, recoveryCode } from '@/domain/recoveryCode';
import type { Core } from '../core';
import type { Watched } from '../stored';

const KEY_BYTES = 32;

/** The `vaultKeys` secret, by key id. */
type DeviceKeys = Record<string, { key: string; code: string }>;

export interface VaultKey {
  id: string;
  bytes: Uint8Array;
  code: string;
}

export interface VaultKeys {
  /** Null until some call has read secure storage. */
  deviceKeyIds: Watched<string[] | null>;
  hasAny(): Promise<boolean>;
  findKey(id: string): Promise<VaultKey | undefined>;
  /** The account's newest key among those on this device. */
  findAccountKey(): Promise<VaultKey | undefined>;
  /** The key to seal with: the account's, or else this device's own, generated on first use. */
  current(): Promise<VaultKey>;
  confirmCodeSaved(): Promise<void>;
  /** Stores the account's key that `enteredCode` unseals. Rejects with a `Problem` if there is none. */
  recoverKey(enteredCode: string): Promise<void>;
}

export function createVaultKeys({
  services: { secrets, crypto },
  records,
  edits,
}: Core): VaultKeys {
  const runExclusive = pLimit(1);
  const deviceKeyIds = createStore<string[] | null>(() => null);
  let cachedKeys: DeviceKeys | undefined;

  function cacheKeys(keys: DeviceKeys): DeviceKeys {
    cachedKeys = keys;
    deviceKeyIds.setState(Object.keys(keys), true);
    return keys;
  }

  async function readDeviceKeys(): Promise<DeviceKeys> {
    if (cachedKeys) return cachedKeys;
    const stored = JSON.parse((await secrets.read('vaultKeys')) ?? '{}') as DeviceKeys;
    // A key may have been stored during the read.
    return cachedKeys ?? cacheKeys(stored);
  }

  const readAccountKeys = () => records.entries(PERSONAL, 'vaultKey');
  const deriveWrappingKey = (code: string) =>
    crypto.sha256(new TextEncoder().encode(`Fondays vault recovery ${code}`));

  async function storeKey({ id, bytes, code }: VaultKey): Promise<void> {
    const next = { ...(await readDeviceKeys()), [id]: { key: fromByteArray(bytes), code } };
    await secrets.write('vaultKeys', JSON.stringify(next));
    cacheKeys(next);
  }

  async function findKey(id: string): Promise<VaultKey | undefined> {
    const stored = (await readDeviceKeys())[id];
    return stored && { id, bytes: toByteArray(stored.key), code: stored.code };
  }

  async function findAccountKey(): Promise<VaultKey | undefined> {
    const deviceKeys = await readDeviceKeys();
    const record = (await readAccountKeys()).find(({ id }) => id in deviceKeys);
    return record && findKey(record.id);
  }

  async function findOrGenerateOwnKey(): Promise<VaultKey> {
    const [ownId] = Object.keys(await readDeviceKeys());
    const ownKey = ownId && (await findKey(ownId));
    if (ownKey) return ownKey;
    const key = {
      id: crypto.uuid(),
      bytes: crypto.randomBytes(KEY_BYTES),
      code: encodeRecoveryCode(crypto.randomBytes(RECOVERY_CODE_LENGTH)),
    };
    await storeKey(key);
    return key;
  }

  const getCurrentKey = () =>
    runExclusive(async () => (await findAccountKey()) ?? findOrGenerateOwnKey());

  return {
    deviceKeyIds,
    findKey,
    findAccountKey,
    current: getCurrentKey,
    hasAny: async () => Object.keys(await readDeviceKeys()).length > 0,
    async confirmCodeSaved() {
      const { id, bytes, code } = await getCurrentKey();
      const sealedKey = fromByteArray(await crypto.seal(bytes, await deriveWrappingKey(code)));
      const createdAt = toInstant(edits.correctedNow());
      await edits.save({ journalId: PERSONAL, kind: 'vaultKey', id }, { sealedKey, createdAt });
    },
    async recoverKey(enteredCode) {
      const { data: code, error } = recoveryCode.safeParse(enteredCode);
      if (error) throw new Problem(`${error.issues[0]?.message}.`);
      const wrappingKey = await deriveWrappingKey(code);
      for (const { id, data } of await readAccountKeys()) {
        const bytes = await crypto
          .unseal(toByteArray(data.sealedKey), wrappingKey)
          .catch(() => null);
        if (!bytes) continue;
        if (await findKey(id)) {
          throw new Problem(
            'This phone already has that code. The locked photos need your other one.',
          );
        }
        return runExclusive(storeKey, { id, bytes, code });
      }
      throw new Problem("That code doesn't open this vault. Check it and try again.");
    },
  };
}
