// The vault's records and their sealed files. Sealing always makes new files, and the old ones go only
// once the record names the new, so no sealed file is ever overwritten.
import { toInstant } from '@/domain/days';
import { PERSONAL } from '@/domain/journals';
import type { PhotoSize } from '@/domain/photos';
import type { DataOf } from '@/domain/records/kinds';
import { photoIdsOf, type Entry, type RecordRef } from '@/domain/records/record';
import type { Core } from '../core';
import type { Notes } from '../lock/notes';
import type { Keys } from './keys';
import { readSealed, writeSealed, type PlainPhoto } from './sealedFiles';

export type VaultPhoto = Entry<'vaultPhoto'>;

/** An `id` here is a `vaultPhoto` record's. */
export interface Shelf {
  /** Latest first. */
  list(): Promise<readonly VaultPhoto[]>;
  /** The plain JPEG, or null if this phone lacks the file or its key. */
  read(id: string, size: PhotoSize): Promise<Uint8Array | null>;
  readWhole(id: string): Promise<PlainPhoto | null>;
  put(id: string, plain: PlainPhoto, details?: Partial<DataOf<'vaultPhoto'>>): Promise<void>;
  /** For good: it doesn't pass through Recently deleted. */
  remove(id: string): Promise<void>;
  /** Afterwards, even after a kill, removes those of these photos that no record uses. */
  tidyingUp(photoIds: string[], work: () => Promise<void>): Promise<void>;
}

export function createShelf(core: Core, notes: Notes, keys: Keys): Shelf {
  const { records, edits, photoLibrary, services } = core;
  const refOf = (id: string): RecordRef => ({ journalId: PERSONAL, kind: 'vaultPhoto', id });

  const tidyingUp: Shelf['tidyingUp'] = async (photoIds, work) => {
    // Deleting has to work on a full disk. The usual sweep finds what could not be noted.
    await notes
      .update(({ looseFiles }) => ({ looseFiles: [...looseFiles, ...photoIds] }))
      .catch(() => undefined);
    photoIds.forEach(photoLibrary.spare);
    try {
      await work();
    } finally {
      await photoLibrary.release(photoIds);
      await notes.update(({ looseFiles }) => ({
        looseFiles: looseFiles.filter((id) => !photoIds.includes(id)),
      }));
    }
  };

  const read: Shelf['read'] = async (id, size) => {
    const data = (await records.get(refOf(id)))?.data as DataOf<'vaultPhoto'> | null | undefined;
    const key = data && (await keys.find(data.keyId));
    return key ? readSealed(core, data.photoIds[0], size, key) : null;
  };

  return {
    tidyingUp,
    read,
    list: () => records.entries(PERSONAL, 'vaultPhoto'),
    async readWhole(id) {
      const [thumb, full] = await Promise.all([read(id, 'thumb'), read(id, 'full')]);
      return thumb && full && { thumb, full };
    },
    async put(id, plain, details) {
      const key = await keys.current();
      const photoId = services.crypto.uuid();
      const blank = { sourceId: null, origin: null, createdAt: toInstant(edits.correctedNow()) };
      const before = await records.get(refOf(id));
      // A sealed file that a kill leaves without a record gives nothing away, and is swept later.
      photoLibrary.spare(photoId);
      await writeSealed(core, photoId, plain, key);
      await edits.revise([refOf(id)], (current) => ({
        data: { ...blank, ...current?.data, ...details, photoIds: [photoId], keyId: key.id },
        deletedAt: null,
      }));
      if (before) await photoLibrary.release(photoIdsOf(before));
    },
    async remove(id) {
      // Two devices that sealed it anew at the same time leave a replaced version as well.
      const going = (await records.all(PERSONAL)).filter((record) =>
        record.kind === 'replaced'
          ? (record.data as DataOf<'replaced'> | null)?.recordId === id
          : record.kind === 'vaultPhoto' && record.id === id,
      );
      await tidyingUp(going.flatMap(photoIdsOf), () => edits.removeForGood(going));
    },
  };
}
