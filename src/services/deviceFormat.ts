import { Problem } from '@/domain/problem';
import { SECRET_NAMES } from './device/storage';
import type { Services } from './services';

const FORMAT_KEY = 'format';
const FORMAT = '1';
const ERASING = 'erasing';

type Device = Pick<Services, 'storage' | 'secrets' | 'files' | 'glance'>;

async function startAfresh({ storage, secrets }: Device): Promise<void> {
  await Promise.all(SECRET_NAMES.map((name) => secrets.remove(name)));
  await storage.write(FORMAT_KEY, FORMAT);
}

/** Removes all that the app keeps. If the app is ended halfway, the next launch finishes the job. */
export async function wipeDevice(device: Device): Promise<void> {
  const { storage, files, glance } = device;
  await storage.write(FORMAT_KEY, ERASING);
  await storage.remove((await storage.keys()).filter((key) => key !== FORMAT_KEY));
  for (const name of await files.names()) await files.remove(name);
  await glance.clear();
  await startAfresh(device);
}

/** Makes sure that this release can read the device's storage, and gives its keys. */
export async function openDevice(device: Device): Promise<readonly string[]> {
  const { storage } = device;
  const [keys, [format]] = await Promise.all([storage.keys(), storage.read([FORMAT_KEY])]);
  if (format === FORMAT) return keys;
  // The iOS keychain outlives an uninstall, so a new install starts by dropping old secrets.
  if (keys.length === 0) await startAfresh(device);
  else if (format === ERASING) await wipeDevice(device);
  else throw new Problem('This journal was saved by a newer Fondays. Update the app to open it.');
  return [];
}
