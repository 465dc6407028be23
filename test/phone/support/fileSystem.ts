import { Directory, File, Paths } from 'expo-file-system';

const CLEANUP_DELAY_MS = 15 * 60_000;

export function createCacheFile(path, bytes = [1, 2, 3]) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

/** Lists the base names of the files under `directory`, recursively. */
export function listFileNames(directory) {
  return directory
    .list()
    .flatMap((item) => (item instanceof Directory ? listFileNames(item) : item.name));
}

export function clearFileSystem() {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((item) => item.delete());
}

export function advancePastCleanupDelay() {
  jest.advanceTimersByTime(CLEANUP_DELAY_MS);
}
