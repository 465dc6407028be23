import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import * as SecureStore from 'expo-secure-store';
import type {
  FileStorage,
  KeyValueStorage,
  SecretName,
  SecretStorage,
} from '@/services/device/storage';
import { discard, unfinishedFolder } from './temporaryFiles';

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) =>
    keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null) : [],
  write: (key, value) => AsyncStorage.setItem(key, value),
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

/** A session belongs to one device. The PIN and the vault's keys move to a new iPhone with the journal. */
function keychainOptions(name: SecretName): SecureStore.SecureStoreOptions {
  return {
    keychainAccessible:
      name === 'session'
        ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        : SecureStore.AFTER_FIRST_UNLOCK,
  };
}

export const secrets: SecretStorage = {
  read: (name) => SecureStore.getItemAsync(name),
  write: (name, value) => SecureStore.setItemAsync(name, value, keychainOptions(name)),
  remove: (name) => SecureStore.deleteItemAsync(name),
};

const folder = () => new Directory(Paths.document, 'journal');
const fileNamed = (name: string) => new File(folder(), name);

export const files: FileStorage = {
  // `Directory.list` would build an object for each of thousands of photos on the app's own thread.
  names: async () => (folder().exists ? readDirectoryAsync(folder().uri) : []),
  read: async (name) => fileNamed(name).bytes(),
  async write(name, bytes) {
    const unfinished = new File(unfinishedFolder(), randomUUID());
    try {
      unfinished.create({ intermediates: true });
      unfinished.write(bytes);
      // As its disk fills up, Android may write a part and report no error.
      if (unfinished.size !== bytes.length) throw new Error(`Only a part of ${name} was written.`);
      folder().create({ idempotent: true });
      unfinished.moveSync(fileNamed(name), { overwrite: true });
    } catch (error) {
      discard(unfinished);
      throw error;
    }
  },
  async remove(name) {
    const file = fileNamed(name);
    if (file.exists) file.delete();
  },
  async uri(name) {
    const file = fileNamed(name);
    return file.exists ? file.uri : null;
  },
};
