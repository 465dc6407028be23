import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { documents } from '@/platform/documents';
import { glance } from '@/platform/glance';
import { files, secrets, storage } from '@/platform/storage';
import { sweepLeftovers } from '@/platform/temporaryFiles';
import { cachedFile, filesUnder, waitOutTheGrace } from './support/disk';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const bytes = (...values) => Uint8Array.from(values);
const keptOnAndroid = (name) => (Platform.OS === 'android' ? [name] : []);

test('values come back in order, and a failed read is not taken for an absent one', async () => {
  await storage.write('b', 'two');
  expect(await storage.read(['a', 'b'])).toEqual([null, 'two']);
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Locked'));
  await expect(storage.read(['b'])).rejects.toThrow('Locked');
  await storage.remove(await storage.keys());
  expect(await storage.keys()).toEqual([]);
});

test("the vault's keys can move to a new phone, and a session can't", async () => {
  await secrets.write('session', 'token');
  await secrets.write('vaultKeys', 'keys');
  const access = SecureStore.setItemAsync.mock.calls.map((call) => call[2].keychainAccessible);
  expect(access).toEqual(['this device only', 'movable']);
  await secrets.remove('session');
  expect([await secrets.read('session'), await secrets.read('vaultKeys')]).toEqual([null, 'keys']);
});

test('a file is replaced whole or not at all', async () => {
  expect([await files.names(), await files.uri('a.jpg')]).toEqual([[], null]);
  await files.write('a.jpg', bytes(1));
  await files.write('a.jpg', bytes(2, 3));

  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (content) {
    write.call(this, content.subarray(0, 1));
  });
  await expect(files.write('a.jpg', bytes(4, 5, 6))).rejects.toThrow('Only a part');
  expect(await files.read('a.jpg')).toEqual(bytes(2, 3));
  expect(filesUnder(Paths.document)).toEqual(await files.names());

  await files.remove('a.jpg');
  await files.remove('a.jpg');
  expect(filesUnder(Paths.document)).toEqual([]);
});

test('a shared file arrives whole under its name, and is then removed', async () => {
  let received;
  shareAsync.mockImplementationOnce(async (uri) => (received = await new File(uri).bytes()));
  await documents.shareFile('Fondays.zip', 'application/zip', async (append) => {
    await append(bytes(1, 2));
    await append(bytes(9, 3).subarray(1));
  });
  expect(received).toEqual(bytes(1, 2, 3));
  expect(filesUnder(Paths.cache)).toEqual(keptOnAndroid('Fondays.zip'));
  waitOutTheGrace();
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('nothing is kept of an export that fails, or whose share sheet does', async () => {
  const share = (write) => documents.shareFile('a.zip', 'application/zip', write);
  const halfway = (append) => append(bytes(1)).then(() => Promise.reject(new Error('Stopped')));
  await expect(share(halfway)).rejects.toThrow('Stopped');
  shareAsync.mockRejectedValueOnce(new Error('Busy'));
  await expect(share((append) => append(bytes(1)))).rejects.toThrow('Busy');
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('a picked file is read in pieces and its copy removed; cancelling gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await documents.pickFile()).toBeNull();

  getDocumentAsync.mockResolvedValueOnce({ assets: [cachedFile('DocumentPicker/a', [5, 6, 7])] });
  const picked = await documents.pickFile();
  expect([picked.size, await picked.read(1, 9), await picked.read(0, 1)]).toEqual([
    3,
    bytes(6, 7),
    bytes(5),
  ]);
  await picked.close();
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('a launch sweeps up after a kill, leaving Android time to recover a photo just taken', () => {
  ['ImagePicker/fresh', 'ImageManipulator/old', 'outgoing/a/old'].forEach((path) =>
    cachedFile(path),
  );
  jest.spyOn(File.prototype, 'info').mockReturnValueOnce({ modificationTime: Date.now() });
  sweepLeftovers();
  expect(filesUnder(Paths.cache)).toEqual(keptOnAndroid('fresh'));
  waitOutTheGrace();
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('deleting all data waits for nothing', async () => {
  await documents.shareFile('a.zip', 'application/zip', (append) => append(bytes(1)));
  cachedFile('ImagePicker/fresh');
  await glance.clear();
  expect(filesUnder(Paths.cache)).toEqual([]);
});
