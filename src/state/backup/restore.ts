// Photos are written before the records that use them, and a journal is listed only once it has its
// `couple` record. Wherever a restore is interrupted, the app opens, and restoring again finishes it.
import { dequal } from 'dequal/lite';
import { getPhotoPath, type Contents } from '@/domain/backup/format';
import { buildRestoredRecord, mergeJournals, shouldRestoreRecord } from '@/domain/backup/merge';
import { toInstant } from '@/domain/days';
import { PHOTO_SIZES } from '@/domain/photos';
import type { Revision } from '@/domain/records/record';
import type { Archive, OnProgress, PhotoFile } from '@/services/backup/archive';
import type { PickedFile } from '@/services/device/documents';
import type { Fondays } from '../fondays';
import { planRestore, type RestorePlan } from './restorePlan';

const RECORDS_PER_BATCH = 320;

interface RestoreOptions {
  /** Only once the user has passed the vault check. */
  withVault: boolean;
  onProgress: OnProgress;
}

/** Verifies the whole file and writes nothing. `file` must stay open until the restore is over. */
export async function openBackup(
  { services }: Fondays,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<Archive> {
  const { openArchive } = await import('@/services/backup/archive');
  return openArchive(services.crypto, file, onProgress);
}

/** A local version that loses to a later one in the backup goes to Recently deleted, as in sync. */
function saveReplacedVersions(
  { records, edits }: Fondays,
  batch: readonly Revision[],
): Promise<void> {
  const replaced = batch.flatMap(({ journalId, kind, id, data }) => {
    const local = records.collection(journalId, kind).get(id);
    if (!local || local.deletedAt || !edits.canEdit(journalId) || dequal(local.data, data)) {
      return [];
    }
    const version = { kind, recordId: id, data: local.data };
    return { journalId, kind: 'replaced', id: local.changeId, data: version };
  });
  const deletedAt = toInstant(edits.correctedNow());
  return edits.revise(replaced, (current, { data }) => current ?? { data, deletedAt });
}

async function writeRecords(app: Fondays, batch: readonly Revision[]): Promise<void> {
  const { journals } = app.settings.getState();
  const now = app.edits.correctedNow();
  await saveReplacedVersions(app, batch);
  await app.records.update(batch, (local, exported) => {
    // Sync may have pulled a later version since the plan was made.
    if (!shouldRestoreRecord(local, exported, now)) return local;
    const journal = journals.find(({ id }) => id === exported.journalId);
    return buildRestoredRecord(local, exported, journal, { now, newId: app.services.crypto.uuid });
  });
}

async function writeJournalList(
  app: Fondays,
  { contents, emptyJournalId }: RestorePlan,
): Promise<void> {
  await app.settings.update(({ journals }) => {
    const localJournals = journals.filter(({ id }) => id !== emptyJournalId);
    return { journals: mergeJournals(localJournals, contents) };
  });
  if (emptyJournalId) {
    await app.records.update(await app.records.all(emptyJournalId), () => undefined);
  }
}

async function writeVaultPhotos(
  { privacy }: Fondays,
  archive: Archive,
  photos: Contents['vault'],
  reportStep: () => Promise<void> | void,
): Promise<void> {
  if (photos.length === 0) return;
  const paths = photos.flatMap(({ id }) =>
    PHOTO_SIZES.map((size) => getPhotoPath('vault', id, size)),
  );
  const files = new Map<string, PhotoFile>();
  for await (const file of archive.listPhotoFiles(new Set(paths))) files.set(file.path, file);
  for (const { id, ...details } of photos) {
    const thumb = await files.get(getPhotoPath('vault', id, 'thumb'))?.read();
    const full = await files.get(getPhotoPath('vault', id, 'full'))?.read();
    if (full) await privacy.vault.restorePhoto(id, { thumb: thumb ?? full, full }, details);
    await reportStep();
  }
}

/** Returns the plan that it carried out. */
export async function restoreBackup(
  app: Fondays,
  archive: Archive,
  { withVault, onProgress }: RestoreOptions,
): Promise<RestorePlan> {
  const plan = await planRestore(app, archive.contents);
  const vault = withVault ? plan.vault : [];
  const couples = plan.records.filter(({ kind }) => kind === 'couple');
  const others = plan.records.filter(({ kind }) => kind !== 'couple');
  const stepCount =
    plan.photoFiles.size + vault.length + Math.ceil(others.length / RECORDS_PER_BATCH);
  let doneCount = 0;
  const reportStep = () => onProgress(++doneCount, stepCount);

  for await (const { path, read } of archive.listPhotoFiles(new Set(plan.photoFiles.keys()))) {
    const photo = plan.photoFiles.get(path);
    const bytes = await read();
    if (!photo || !bytes) continue;
    app.photoLibrary.spare(photo.id);
    await app.photos.write(photo.id, photo.size, bytes);
    await reportStep();
  }

  await writeRecords(app, couples);
  await writeJournalList(app, plan);
  for (let start = 0; start < others.length; start += RECORDS_PER_BATCH) {
    await writeRecords(app, others.slice(start, start + RECORDS_PER_BATCH));
    await reportStep();
  }
  await writeVaultPhotos(app, archive, vault, reportStep);
  if (plan.mode) await app.settings.update({ mode: plan.mode });
  return { ...plan, vault };
}
