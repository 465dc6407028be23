// Photos go in before the records that use them, and a journal is listed only once it has its names.
// Wherever a restore is cut short, the app opens, and restoring again finishes the job.
import { dequal } from 'dequal/lite';
import { pathOf, type Contents } from '@/domain/backup/format';
import { changesRecord, restoredRecord, withRestoredJournals } from '@/domain/backup/merge';
import { toInstant } from '@/domain/days';
import { PHOTO_SIZES } from '@/domain/photos';
import type { Revision } from '@/domain/records/record';
import type { Archive, OnProgress, PhotoFile } from '@/services/backup/archive';
import type { PickedFile } from '@/services/device/documents';
import type { Fondays } from '../fondays';
import { planRestore, type RestorePlan } from './restorePlan';

const RECORDS_PER_STEP = 320;

interface RestoreOptions {
  /** Only once the user has passed the vault check. */
  withVault: boolean;
  onProgress: OnProgress;
}

/** Checks the whole file and writes nothing. The file must stay open until the restore is over. */
export async function openBackup(
  { services }: Fondays,
  file: PickedFile,
  onProgress: OnProgress,
): Promise<Archive> {
  const { openArchive } = await import('@/services/backup/archive');
  return openArchive(services.crypto, file, onProgress);
}

/** Text here that a later edit in the backup displaces goes to Recently deleted, as it does in sync. */
function keepDisplaced({ records, edits }: Fondays, saved: readonly Revision[]): Promise<void> {
  const displaced = saved.flatMap(({ journalId, kind, id, data }) => {
    const here = records.collection(journalId, kind).get(id);
    if (!here || here.deletedAt || !edits.canEdit(journalId) || dequal(here.data, data)) return [];
    const version = { kind, recordId: id, data: here.data };
    return { journalId, kind: 'replaced', id: here.changeId, data: version };
  });
  const deletedAt = toInstant(edits.correctedNow());
  return edits.revise(displaced, (current, { data }) => current ?? { data, deletedAt });
}

async function writeRecords(app: Fondays, saved: readonly Revision[]): Promise<void> {
  const { journals } = app.settings.getState();
  const stamps = { now: app.edits.correctedNow(), newId: app.services.crypto.uuid };
  await keepDisplaced(app, saved);
  await app.records.update(saved, (here, record) => {
    // Sync may have brought something newer since the plan was made.
    if (!changesRecord(here, record, stamps.now)) return here;
    const journal = journals.find(({ id }) => id === record.journalId);
    return restoredRecord(here, record, journal, stamps);
  });
}

async function listJournals(app: Fondays, contents: Contents, plan: RestorePlan): Promise<void> {
  const { blankJournalId } = plan;
  await app.settings.update(({ journals }) => {
    const kept = journals.filter(({ id }) => id !== blankJournalId);
    return { journals: withRestoredJournals(kept, contents) };
  });
  if (blankJournalId) {
    await app.records.update(await app.records.all(blankJournalId), () => undefined);
  }
}

async function fillVault(
  { privacy }: Fondays,
  archive: Archive,
  wanted: Contents['vault'],
  advance: () => Promise<void> | void,
): Promise<void> {
  if (wanted.length === 0) return;
  const paths = wanted.flatMap(({ id }) => PHOTO_SIZES.map((size) => pathOf('vault', id, size)));
  const files = new Map<string, PhotoFile>();
  for await (const file of archive.photoFiles(new Set(paths))) files.set(file.path, file);
  for (const photo of wanted) {
    const thumb = await files.get(pathOf('vault', photo.id, 'thumb'))?.read();
    const full = await files.get(pathOf('vault', photo.id, 'full'))?.read();
    if (thumb && full) await privacy.vault.add({ thumb, full }, photo);
    await advance();
  }
}

/** Gives the plan that it carried out. */
export async function restoreBackup(
  app: Fondays,
  archive: Archive,
  { withVault, onProgress }: RestoreOptions,
): Promise<RestorePlan> {
  const plan = await planRestore(app, archive.contents);
  const vault = withVault ? plan.vault : [];
  const headers = plan.records.filter(({ kind }) => kind === 'couple');
  const others = plan.records.filter(({ kind }) => kind !== 'couple');
  const steps = plan.photoFiles.size + vault.length + Math.ceil(others.length / RECORDS_PER_STEP);
  let done = 0;
  const advance = () => onProgress(++done, steps);

  for await (const { path, read } of archive.photoFiles(new Set(plan.photoFiles.keys()))) {
    const [photo, bytes] = [plan.photoFiles.get(path), await read()];
    if (!photo || !bytes) continue;
    app.photoLibrary.spare(photo.id);
    await app.photos.write(photo.id, photo.size, bytes);
    await advance();
  }

  await writeRecords(app, headers);
  await listJournals(app, archive.contents, plan);
  for (let start = 0; start < others.length; start += RECORDS_PER_STEP) {
    await writeRecords(app, others.slice(start, start + RECORDS_PER_STEP));
    await advance();
  }
  await fillVault(app, archive, vault, advance);
  if (plan.mode) await app.settings.update({ mode: plan.mode });
  return { ...plan, vault };
}
