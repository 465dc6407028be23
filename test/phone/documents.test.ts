import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { documents } from '@/platform/documents';
import {
  advancePastCleanupDelay,
  clearFileSystem,
  createCacheFile,
  listFileNames,
} from './support/fileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterEach(clearFileSystem);

describe('shareFile()', () => {
  const writeOneByte = (append) => append(Uint8Array.of(1));
  const shareArchive = (write) => documents.shareFile('Fondays.zip', 'application/zip', write);

  test('shares the appended chunks as one file with the given name', async () => {
    let sharedFile;
    shareAsync.mockImplementationOnce(async (uri) => {
      const file = new File(uri);
      sharedFile = { name: file.name, bytes: await file.bytes() };
    });
    await shareArchive(async (append) => {
      await append(Uint8Array.of(1, 2));
      await append(Uint8Array.of(9, 3).subarray(1));
    });
    expect(sharedFile).toEqual({ name: 'Fondays.zip', bytes: Uint8Array.of(1, 2, 3) });
  });

  test('keeps the file for the receiving app on Android only', async () => {
    await shareArchive(writeOneByte);
    expect(listFileNames(Paths.cache)).toEqual(Platform.OS === 'android' ? ['Fondays.zip'] : []);
  });

  test('leaves no file after the cleanup delay', async () => {
    await shareArchive(writeOneByte);
    advancePastCleanupDelay();
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('deletes the partial file when writing fails', async () => {
    async function writeThenFail(append) {
      await writeOneByte(append);
      throw new Error('Stopped');
    }
    await expect(shareArchive(writeThenFail)).rejects.toThrow('Stopped');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test('deletes the file when the share sheet fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Busy'));
    await expect(shareArchive(writeOneByte)).rejects.toThrow('Busy');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });
});

describe('pickFile()', () => {
  function pickFileWith(bytes) {
    const cachedCopy = createCacheFile('DocumentPicker/backup.zip', bytes);
    getDocumentAsync.mockResolvedValueOnce({ assets: [cachedCopy] });
    return documents.pickFile();
  }

  test('returns null when cancelled', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await documents.pickFile()).toBeNull();
  });

  test('propagates a picker failure', async () => {
    getDocumentAsync.mockRejectedValueOnce(new Error('Not downloaded'));
    await expect(documents.pickFile()).rejects.toThrow('Not downloaded');
  });

  test('reports the file size', async () => {
    expect((await pickFileWith([5, 6, 7])).size).toBe(3);
  });

  test('reads byte ranges in any order', async () => {
    const file = await pickFileWith([5, 6, 7]);
    expect(await file.read(1, 9)).toEqual(Uint8Array.of(6, 7));
    expect(await file.read(0, 1)).toEqual(Uint8Array.of(5));
  });

  test('deletes the cached copy on close()', async () => {
    const file = await pickFileWith([5, 6, 7]);
    await file.close();
    expect(listFileNames(Paths.cache)).toEqual([]);
  });
});
