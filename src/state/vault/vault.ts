import pLimit from 'p-limit';
import { PHOTO_SIZES, type PhotoSize } from '@/domain/photos';
import { Problem } from '@/domain/problem';
import type { Kind } from '@/domain/records/kinds';
import { photoIdsOf, type LocalRecord, type RecordRef } from '@/domain/records/record';
import type { Camera } from '@/services/device/camera';
import type { Core } from '../core';
import type { LaunchState } from '../lock/launchState';
import { createVaultAccess, type VaultAccess } from './access';
import { hidePhotos, keepPhotosHidden } from './hiddenPhotos';
import { createVaultKeys, type VaultKeys } from './keys';
import type { PlainPhoto } from './sealedFiles';
import { createVaultStore, type VaultPhotoDetails, type VaultStore } from './vaultStore';

/** The record that gets the photo. `newData` is the rest of its data, if it doesn't exist yet. */
export type MoveOutTarget = RecordRef & { kind: Kind; newData?: object };

/** Screens call it from inside `VaultGate`. An operation in progress continues if the vault closes. */
export interface Vault extends Pick<VaultStore, 'list' | 'read' | 'remove'>, Pick<Camera, 'pick'> {
  access: VaultAccess;
  keys: VaultKeys;
  /** Seals a picked picture without ever storing it plain. */
  importPicture(uri: string): Promise<void>;
  /** Adds a photo from a backup and hides its plain source. Does nothing if `id` already opens. */
  restorePhoto(id: string, plain: PlainPhoto, details: VaultPhotoDetails): Promise<void>;
  /** Removes `photoId` from every journal, and keeps its record in `journalId` as its origin. */
  moveIn(photoId: string, journalId: string): Promise<void>;
  moveOut(id: string, target: MoveOutTarget): Promise<void>;
  /** Recovers the account's key, then reseals this device's photos under it. */
  enterCode(enteredCode: string): Promise<void>;
  /** Imports the result of an interrupted `pick`, and from then on keeps moved photos hidden. */
  start(): Promise<void>;
  /** Finishes operations that the last run left incomplete. */
  catchUp(): Promise<void>;
}

export function createVault(core: Core, launchState: LaunchState): Vault {
  const { records, edits, photos } = core;
  const { camera, crypto } = core.services;
  const access = createVaultAccess(core);
  const keys = createVaultKeys(core);
  const store = createVaultStore(core, launchState, keys);
  const runExclusive = pLimit(1);

  const importPicture = async (uri: string) => store.write(crypto.uuid(), await camera.encode(uri));

  const readPlainFile = (photoId: string, size: PhotoSize) =>
    photos.read(photoId, size).catch(() => {
      throw new Problem("This photo hasn't fully arrived on this phone yet. Try again soon.");
    });

  async function moveIn(photoId: string, journalId: string): Promise<void> {
    const isSealed = (await store.list()).some(({ data }) => data.sourceId === photoId);
    if (!isSealed) {
      const thumb = await readPlainFile(photoId, 'thumb');
      const full = await readPlainFile(photoId, 'full');
      const record = (await records.all(journalId)).find(
        (candidate) => !candidate.deletedAt && photoIdsOf(candidate).includes(photoId),
      );
      const origin = record ? { journalId, kind: record.kind, id: record.id } : null;
      await store.write(crypto.uuid(), { thumb, full }, { sourceId: photoId, origin });
    }
    await hidePhotos(core, [photoId]);
  }

  async function moveOut(id: string, { newData, ...ref }: MoveOutTarget): Promise<void> {
    const plain = await store.readBothSizes(id);
    if (!plain) throw new Problem("This photo can't be opened on this phone yet.");
    // Its source id stays hidden, so it needs a new one.
    const photoId = crypto.uuid();
    await store.runWithFileCleanup([photoId], async () => {
      for (const size of PHOTO_SIZES) await photos.write(photoId, size, plain[size]);
      const record = await records.get(ref);
      const photoIds = [...(record ? photoIdsOf(record) : []), photoId];
      await edits.save(ref, { ...newData, photoIds });
    });
    await store.remove(id);
  }

  /** Takes the mutex for each photo, so that a large vault doesn't block the user's own operations. */
  async function resealUnderAccountKey(): Promise<void> {
    const vaultPhotos = await store.list();
    const key = vaultPhotos.length > 0 && (await keys.findAccountKey());
    if (!key) return;
    for (const photo of vaultPhotos.filter(({ data }) => data.keyId !== key.id)) {
      await runExclusive(async () => {
        const isUnchanged = (await records.get(photo))?.changeId === photo.changeId;
        const plain = isUnchanged && (await store.readBothSizes(photo.id));
        if (plain) await store.write(photo.id, plain);
      });
    }
  }

  /** If Android killed the app during `pick`, the next editor to open would get these pictures. */
  async function importRecoveredPictures(): Promise<void> {
    if (!(await launchState.read()).pickingForVault) return;
    const recoveredPhotos = await camera.recoverPicked();
    await launchState.update({ pickingForVault: false });
    for (const { uri } of recoveredPhotos) await importPicture(uri);
  }

  async function finishInterruptedMoves(): Promise<void> {
    const sourceIds = (await store.list()).flatMap(({ data }) => data.sourceId ?? []);
    await hidePhotos(core, sourceIds);
    await store.resumeFileCleanup();
  }

  function onRecordsWritten(written: LocalRecord[]): void {
    // If this fails, `catchUp` repeats it at the next launch.
    runExclusive(keepPhotosHidden, core, written).catch(() => undefined);
  }

  return {
    access,
    keys,
    importPicture,
    list: store.list,
    read: store.read,
    remove: (id) => runExclusive(store.remove, id),
    moveIn: (photoId, journalId) => runExclusive(moveIn, photoId, journalId),
    moveOut: (id, target) => runExclusive(moveOut, id, target),
    async pick(source, limit) {
      await launchState.update({ pickingForVault: true });
      return access
        .keepOpenDuring(() => camera.pick(source, limit))
        .finally(() => launchState.update({ pickingForVault: false }));
    },
    restorePhoto: (id, plain, details) =>
      runExclusive(async () => {
        if (await store.readBothSizes(id)) return;
        await store.write(id, plain, details);
        if (details.sourceId) await hidePhotos(core, [details.sourceId]);
      }),
    async enterCode(enteredCode) {
      await keys.recoverKey(enteredCode);
      await resealUnderAccountKey();
    },
    start() {
      core.onClose(records.subscribe(onRecordsWritten));
      return importRecoveredPictures();
    },
    catchUp: () => runExclusive(finishInterruptedMoves).then(resealUnderAccountKey),
  };
}
