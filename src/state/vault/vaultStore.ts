// The vault's records and their sealed files. Sealing always writes new files, and the old ones are
// removed only once the record refers to the new, so no sealed file is ever overwritten.
import { toInstant } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import type { PhotoSize } from '@/domain/photos';
import type { DataOf } from '@/domain/records/kinds';
import { photoIdsOf, type Entry, type RecordRef } from '@/domain/records/record';
import type { Core } from '../core';
import type { LaunchState } from '../lock/launchState';
import type { VaultKeys } from './keys';
import { readSealed, writeSealed, type PlainPhoto } from './sealedFiles';

export type VaultPhoto = Entry<'vaultPhoto'>;
export type VaultPhotoDetails = Partial<Omit<VaultPhoto['data'], 'photoIds' | 'keyId'>>;

/** Each `id` is that of a `vaultPhoto` record. */
export interface VaultStore {
  /** Latest first. */
  list(): Promise<readonly VaultPhoto[]>;
  /** The plain JPEG, or null if this device lacks the file or its key. */
  read(id: string, size: PhotoSize): Promise<Uint8Array | null>;
  readBothSizes(id: string): Promise<PlainPhoto | null>;
  write(id: string, plain: PlainPhoto, details?: VaultPhotoDetails): Promise<void>;
  /** Permanent: it doesn't pass through Recently deleted. */
  remove(id: string): Promise<void>;
  /** Runs `operation`, then removes the files of those `photoIds` that no record uses. */
  runWithFileCleanup(photoIds: string[], operation: () => Promise<void>): Promise<void>;
  /** Finishes any cleanup of `runWithFileCleanup` that a kill interrupted. */
  resumeFileCleanup(): Promise<void>;
}

export function createVaultStore(
  core: Core,
  launchState: LaunchState,
  keys: VaultKeys,
): VaultStore {
  const { records, edits, photoLibrary, services } = core;
  const toRef = (id: string): RecordRef => ({ journalId: PERSONAL, kind: 'vaultPhoto', id });

  async function cleanUpFiles(photoIds: string[]): Promise<void> {
    await photoLibrary.release(photoIds);
    await launchState.update(({ looseFiles }) => ({
      looseFiles: looseFiles.filter((id) => !photoIds.includes(id)),
    }));
  }

  const runWithFileCleanup: VaultStore['runWithFileCleanup'] = async (photoIds, operation) => {
    // Deleting has to work on a full disk. `photoLibrary.sweep` finds files that aren't listed here.
    await launchState
      .update(({ looseFiles }) => ({ looseFiles: [...looseFiles, ...photoIds] }))
      .catch(() => undefined);
    photoIds.forEach(photoLibrary.spare);
    await operation().finally(() => cleanUpFiles(photoIds));
  };

  const read: VaultStore['read'] = async (id, size) => {
    const data = (await records.get(toRef(id)))?.data as DataOf<'vaultPhoto'> | null | undefined;
    const key = data && (await keys.findKey(data.keyId));
    return key ? readSealed(core, data.photoIds[0], size, key) : null;
  };

  return {
    runWithFileCleanup,
    resumeFileCleanup: async () => cleanUpFiles((await launchState.read()).looseFiles),
    read,
    list: () => records.entries(PERSONAL, 'vaultPhoto'),
    async readBothSizes(id) {
      const [thumb, full] = await Promise.all([read(id, 'thumb'), read(id, 'full')]);
      return thumb && full && { thumb, full };
    },
    async write(id, plain, details) {
      const key = await keys.current();
      const photoId = services.crypto.uuid();
      const defaults = { sourceId: null, origin: null, createdAt: toInstant(edits.correctedNow()) };
      const previous = await records.get(toRef(id));
      // A sealed file that a kill orphans reveals nothing, and is swept later.
      photoLibrary.spare(photoId);
      await writeSealed(core, photoId, plain, key);
      await edits.revise([toRef(id)], (current) => ({
        data: { ...defaults, ...current?.data, ...details, photoIds: [photoId], keyId: key.id },
        deletedAt: null,
      }));
      if (previous) await photoLibrary.release(photoIdsOf(previous));
    },
    async remove(id) {
      // Two devices that resealed it concurrently leave a replaced version as well.
      const versions = (await records.all(PERSONAL)).filter((record) =>
        record.kind === 'replaced'
          ? (record.data as DataOf<'replaced'> | null)?.recordId === id
          : record.kind === 'vaultPhoto' && record.id === id,
      );
      await runWithFileCleanup(versions.flatMap(photoIdsOf), () => edits.removeForGood(versions));
    },
  };
}
