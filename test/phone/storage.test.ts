import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { files, secrets, storage } from '@/platform/storage';
import { clearFileSystem, listFileNames } from './support/fileSystem';

describe('key-value storage', () => {
  afterEach(() => AsyncStorage.clear());

  test('read() returns values in key order, with null for a missing key', async () => {
    await storage.write('b', 'two');
    expect(await storage.read(['a', 'b'])).toEqual([null, 'two']);
  });

  test('read() propagates a failure', async () => {
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Locked'));
    await expect(storage.read(['b'])).rejects.toThrow('Locked');
  });

  test('remove() deletes only the given keys', async () => {
    await storage.write('a', 'one');
    await storage.write('b', 'two');
    await storage.remove(['a']);
    expect(await storage.keys()).toEqual(['b']);
  });
});

describe('secret storage', () => {
  test.each([
    ['session', SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY],
    ['vaultKeys', SecureStore.AFTER_FIRST_UNLOCK],
  ])('write() stores %s as %s', async (name, keychainAccessible) => {
    await secrets.write(name, 'secret');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(name, 'secret', { keychainAccessible });
  });

  test('remove() deletes only the named secret', async () => {
    await secrets.write('session', 'token');
    await secrets.write('vaultKeys', 'keys');
    await secrets.remove('session');
    expect(await secrets.read('session')).toBeNull();
    expect(await secrets.read('vaultKeys')).toBe('keys');
  });
});

describe('file storage', () => {
  afterEach(clearFileSystem);

  test('names() is empty before the directory exists', async () => {
    expect(await files.names()).toEqual([]);
  });

  test('names() lists the written files', async () => {
    await files.write('a.jpg', Uint8Array.of(1));
    expect(await files.names()).toEqual(['a.jpg']);
  });

  test('uri() is null for a missing file', async () => {
    expect(await files.uri('a.jpg')).toBeNull();
  });

  test('write() replaces an existing file', async () => {
    await files.write('a.jpg', Uint8Array.of(1));
    await files.write('a.jpg', Uint8Array.of(2, 3));
    expect(await files.read('a.jpg')).toEqual(Uint8Array.of(2, 3));
  });

  test('write() rejects a partial write and leaves the directory unchanged', async () => {
    await files.write('a.jpg', Uint8Array.of(2, 3));
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
      write.call(this, bytes.subarray(0, 1));
    });
    await expect(files.write('a.jpg', Uint8Array.of(4, 5, 6))).rejects.toThrow('Only a part');
    expect(await files.read('a.jpg')).toEqual(Uint8Array.of(2, 3));
    expect(listFileNames(Paths.document)).toEqual(['a.jpg']);
  });

  test('remove() deletes the file', async () => {
    await files.write('a.jpg', Uint8Array.of(1));
    await files.remove('a.jpg');
    expect(listFileNames(Paths.document)).toEqual([]);
  });

  test('remove() ignores a missing file', async () => {
    await expect(files.remove('a.jpg')).resolves.toBeUndefined();
  });
});
