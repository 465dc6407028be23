import { createStore, del, delMany, get, getMany, keys, set, type UseStore } from 'idb-keyval';
import type { FileStorage, KeyValueStorage, SecretStorage } from '@/services/device/storage';
import { controls, PHONE_NAME } from './controls';

const database = (name: string) => createStore(`fondays-${PHONE_NAME}-${name}`, name);

function writerTo(store: UseStore): (key: string, value: unknown) => Promise<void> {
  return async (key, value) => {
    if (controls.getState().diskFull) throw new Error('The disk is full.');
    await set(key, value, store);
  };
}

const values = database('values');
export const storage: KeyValueStorage = {
  keys: () => keys<string>(values),
  read: async (wanted) =>
    (await getMany<string>([...wanted], values)).map((value) => value ?? null),
  write: writerTo(values),
  remove: (unwanted) => delMany([...unwanted], values),
};

const keychain = database('secrets');
export const secrets: SecretStorage = {
  read: async (name) => (await get<string>(name, keychain)) ?? null,
  write: writerTo(keychain),
  remove: (name) => del(name, keychain),
};

const folder = database('files');
const readFile = (name: string) => get<Uint8Array<ArrayBuffer>>(name, folder);
export const files: FileStorage = {
  names: () => keys<string>(folder),
  read: async (name) => (await readFile(name)) ?? Promise.reject(new Error(`There is no ${name}.`)),
  write: writerTo(folder),
  remove: (name) => del(name, folder),
  async uri(name) {
    const bytes = await readFile(name);
    return bytes ? URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })) : null;
  },
};
