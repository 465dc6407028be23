import { PHOTO_SIZES } from '@/domain/photos';
import { photoIdsOf } from '@/domain/records/record';
import type { PhotoStore } from '@/services/photoStore';
import type { RecordStore } from '@/services/records/recordStore';
import type { Services } from '@/services/services';
import type { Drafts } from './drafts';
import type { Watched } from './stored';

/** How photos come into the app and when they leave it. */
export interface PhotoLibrary {
  /** Stores a picked picture in both sizes and gives its id. */
  add(uri: string): Promise<string>;
  /** Keeps `sweep` off a photo for this run, since its file is written before its record. */
  spare(id: string): void;
  /** Removes those of these photos that no record or draft uses. */
  release(ids: Iterable<string>): Promise<void>;
  /** Removes every photo that nothing uses. */
  sweep(): Promise<void>;
}

export function createPhotoLibrary(
  { camera, crypto }: Services,
  photos: PhotoStore,
  records: RecordStore,
  drafts: Watched<Drafts>,
): PhotoLibrary {
  const spared = new Set<string>();

  async function release(ids: Iterable<string>): Promise<void> {
    const unused = new Set(ids);
    if (unused.size === 0) return;
    const inRecords = (await records.all()).flatMap(photoIdsOf);
    const inDrafts = Object.values(drafts.getState()).flatMap(
      (draft) => draft?.values.photoIds ?? [],
    );
    // A record that can't be read may be using any of them.
    if (records.isDamaged()) return;
    for (const id of inRecords.concat(inDrafts)) unused.delete(id);
    for (const id of unused) await photos.remove(id);
  }

  records.subscribe((written) => {
    if (spared.size > 0) written.flatMap(photoIdsOf).forEach((id) => spared.delete(id));
  });

  return {
    release,
    spare: (id) => void spared.add(id),
    async add(uri) {
      const encoded = await camera.encode(uri);
      const id = crypto.uuid();
      spared.add(id);
      for (const size of PHOTO_SIZES) await photos.write(id, size, encoded[size]);
      return id;
    },
    async sweep() {
      const { thumb, full } = await photos.list();
      await release([...thumb, ...full].filter((id) => !spared.has(id)));
    },
  };
}
