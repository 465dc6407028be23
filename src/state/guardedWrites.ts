import { Problem } from '@/domain/problem';
import type { Services } from '@/services/services';

/**
 * The same services, with failed writes explained, and with none at all once `isClosed`: work that
 * was under way when the device was erased must not put anything back.
 */
export function withGuardedWrites(services: Services, isClosed: () => boolean): Services {
  const { storage, files, secrets } = services;
  async function guarded(write: () => Promise<void>): Promise<void> {
    if (isClosed()) throw new Problem('Fondays is restarting.');
    try {
      await write();
    } catch (cause) {
      throw new Problem("Couldn't save to this phone. Free up some space and try again.", {
        cause,
      });
    }
  }
  return {
    ...services,
    storage: { ...storage, write: (key, value) => guarded(() => storage.write(key, value)) },
    files: { ...files, write: (name, bytes) => guarded(() => files.write(name, bytes)) },
    secrets: { ...secrets, write: (name, value) => guarded(() => secrets.write(name, value)) },
  };
}
