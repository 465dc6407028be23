import pLimit from 'p-limit';
import type { Instant } from '@/domain/days';
import { PHOTO_SIZES } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import type { Kind } from '@/domain/records/kinds';
import { photoIdsOf, type LocalRecord, type RecordRef } from '@/domain/records/record';
import type { Camera } from '@/services/device/camera';
import type { Core } from '../core';
import type { Notes } from '../lock/notes';
import { createDoor, type Door } from './door';
import { hide, keepHidden } from './hiding';
import { createKeys, type Keys } from './keys';
import type { PlainPhoto } from './sealedFiles';
import { createShelf, type Shelf } from './shelf';

/** A record to put a photo in, with the rest of its data if it is yet to be made. */
export type Destination = RecordRef & { kind: Kind; newData?: object };

/** Screens reach these calls from behind `VaultGate`. Work under way goes on if the door closes. */
export interface Vault extends Pick<Shelf, 'list' | 'read' | 'remove'>, Pick<Camera, 'pick'> {
  door: Door;
  keys: Keys;
  /** Seals a picked picture without ever storing it plain. */
  importPicture(uri: string): Promise<void>;
  /** Gives false, and changes nothing, if that record is here already and opens. */
  add(plain: PlainPhoto, record: { id: string; createdAt: Instant }): Promise<boolean>;
  /** Takes a photo out of every journal. It is remembered where in this one it was. */
  moveIn(photoId: string, journalId: string): Promise<void>;
  moveOut(id: string, destination: Destination): Promise<void>;
  /** Takes the account's key, then seals what this phone already had under it. */
  enterCode(typed: string): Promise<void>;
  /** Takes in what was picked while the app was gone, and from then on follows the records. */
  start(): Promise<void>;
  /** Finishes what the last run left half done. */
  catchUp(): Promise<void>;
}

export function createVault(core: Core, notes: Notes): Vault {
  const { records, edits, photos } = core;
  const { camera, crypto } = core.services;
  const door = createDoor(core);
  const keys = createKeys(core);
  const shelf = createShelf(core, notes, keys);
  const inTurn = pLimit(1);

  const importPicture = async (uri: string) => shelf.put(crypto.uuid(), await camera.encode(uri));

  async function moveIn(photoId: string, journalId: string): Promise<void> {
    if (!(await shelf.list()).some(({ data }) => data.sourceId === photoId)) {
      const read = (size: keyof PlainPhoto) =>
        photos.read(photoId, size).catch(() => {
          throw new Problem("This photo hasn't fully arrived on this phone yet. Try again soon.");
        });
      const plain = { thumb: await read('thumb'), full: await read('full') };
      const user = (await records.all(journalId)).find(
        (record) => !record.deletedAt && photoIdsOf(record).includes(photoId),
      );
      const origin = user ? { journalId, kind: user.kind, id: user.id } : null;
      await shelf.put(crypto.uuid(), plain, { sourceId: photoId, origin });
    }
    await hide(core, [photoId]);
  }

  async function moveOut(id: string, { newData, ...ref }: Destination): Promise<void> {
    const plain = await shelf.readWhole(id);
    if (!plain) throw new Problem("This photo can't be opened on this phone yet.");
    // Its earlier id stays hidden for good.
    const photoId = crypto.uuid();
    await shelf.tidyingUp([photoId], async () => {
      for (const size of PHOTO_SIZES) await photos.write(photoId, size, plain[size]);
      const record = await records.get(ref);
      const photoIds = [...(record ? photoIdsOf(record) : []), photoId];
      await edits.save(ref, { ...newData, photoIds });
    });
    await shelf.remove(id);
  }

  /** One photo at a turn, so that a long run holds up nothing that the user does meanwhile. */
  async function sealUnderAccountKey(): Promise<void> {
    const all = await shelf.list();
    const key = all.length > 0 && (await keys.ofAccount());
    if (!key) return;
    for (const photo of all.filter(({ data }) => data.keyId !== key.id)) {
      await inTurn(async () => {
        const isUnchanged = (await records.get(photo))?.changeId === photo.changeId;
        const plain = isUnchanged && (await shelf.readWhole(photo.id));
        if (plain) await shelf.put(photo.id, plain);
      });
    }
  }

  /** If Android ended the app under the picker, the next editor to open would get these pictures. */
  async function importRecovered(): Promise<void> {
    if (!(await notes.read()).pickingForVault) return;
    const uris = await camera.recoverPicked();
    await notes.update({ pickingForVault: false });
    for (const uri of uris) await importPicture(uri);
  }

  async function finishMoves(): Promise<void> {
    const sources = (await shelf.list()).flatMap(({ data }) => data.sourceId ?? []);
    await hide(core, sources);
    await shelf.tidyingUp((await notes.read()).looseFiles, async () => undefined);
  }

  function follow(written: LocalRecord[]): void {
    // What fails here is done at the next launch.
    inTurn(keepHidden, core, written).catch(() => undefined);
  }

  return {
    door,
    keys,
    importPicture,
    list: shelf.list,
    read: shelf.read,
    remove: (id) => inTurn(shelf.remove, id),
    moveIn: (photoId, journalId) => inTurn(moveIn, photoId, journalId),
    moveOut: (id, destination) => inTurn(moveOut, id, destination),
    async pick(source, limit) {
      await notes.update({ pickingForVault: true });
      return door
        .holdDuring(() => camera.pick(source, limit))
        .finally(() => notes.update({ pickingForVault: false }));
    },
    add: (plain, { id, createdAt }) =>
      inTurn(async () => {
        if (await shelf.readWhole(id)) return false;
        await shelf.put(id, plain, { createdAt });
        return true;
      }),
    async enterCode(typed) {
      await keys.takeCode(typed);
      await sealUnderAccountKey();
    },
    start() {
      core.onClose(records.subscribe(follow));
      return importRecovered();
    },
    catchUp: () => inTurn(finishMoves).then(sealUnderAccountKey),
  };
}
