import { Directory, File, Paths } from 'expo-file-system';

export function cachedFile(path, bytes = [1, 2, 3]) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.from(bytes));
  return file;
}

export const filesUnder = (folder) =>
  folder.list().flatMap((item) => (item instanceof Directory ? filesUnder(item) : item.name));

export const waitOutTheGrace = () => jest.advanceTimersByTime(15 * 60_000);
