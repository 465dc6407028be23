import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { glance } from '@/platform/glance';
import { sweepLeftovers } from '@/platform/temporaryFiles';
import {
  advancePastCleanupDelay,
  clearFileSystem,
  createCacheFile,
  listFileNames,
} from './support/fileSystem';

function createRecentPhoto() {
  createCacheFile('ImagePicker/recent');
  jest.spyOn(File.prototype, 'info').mockReturnValueOnce({ modificationTime: Date.now() });
}

afterEach(clearFileSystem);

test('a launch deletes the stale files of a killed process', () => {
  createCacheFile('ImageManipulator/stale');
  createCacheFile('outgoing/share/stale');
  sweepLeftovers();
  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('a launch keeps a recent photo for recovery on Android only', () => {
  createRecentPhoto();
  sweepLeftovers();
  expect(listFileNames(Paths.cache)).toEqual(Platform.OS === 'android' ? ['recent'] : []);
});

test('a recent photo that is not recovered is deleted after the cleanup delay', () => {
  createRecentPhoto();
  sweepLeftovers();
  advancePastCleanupDelay();
  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('"Delete all data" deletes temporary files without the cleanup delay', async () => {
  createCacheFile('ImagePicker/recent');
  createCacheFile('outgoing/share/Fondays.zip');
  await glance.clear();
  expect(listFileNames(Paths.cache)).toEqual([]);
});
