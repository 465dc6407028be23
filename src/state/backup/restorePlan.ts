// Computes what restoring a backup would change on this device, without writing anything.
import { dequal } from 'dequal/lite';
import { getPhotoPath, type Contents } from '@/domain/backup/format';
import { mergeJournals, shouldRestoreRecord } from '@/domain/backup/merge';
import {
  belongsInBackup,
  collectPhotoIds,
  findCouple,
  isUserEntry,
  normaliseNames,
} from '@/domain/backup/selection';
import { openJournalOf, PERSONAL, type CoupleJournal, type Mode } from '@/domain/journals';
import { PHOTO_SIZES } from '@/domain/photos';
import type { DataOf } from '@/domain/records/kinds';
import type { Revision } from '@/domain/records/record';
import type { MediaRef } from '@/domain/sync/protocol';
import type { Fondays } from '../fondays';
import { omitHiddenPhotos, readHiddenPhotoIds } from '../vault/hiddenPhotos';
import { separateReusedJournals } from './reusedJournals';

/** One of the backup's couple journals. */
export interface RestoredJournal {
  /** Its state on this device after the restore. */
  journal: CoupleJournal;
  couple: DataOf<'couple'> | undefined;
  /** It was open when exported, and is restored read-only. */
  becomesPast: boolean;
}

export interface RestorePlan {
  /** The backup, with the journal ids that it has on this device. */
  contents: Contents;
  /** Latest first. */
  coupleJournals: RestoredJournal[];
  hasPersonalJournal: boolean;
  /** The backup's records that will be written. */
  records: Revision[];
  /** The photo files that this device lacks, by their paths in the backup. */
  photoFiles: Map<string, MediaRef>;
  vault: Contents['vault'];
  entryCount: number;
  /** Without those of `vault`. */
  photoCount: number;
  /** An empty journal that the backup's replaces. */
  emptyJournalId: string | undefined;
  /** The mode to enter, on a device that has yet to be set up. */
  mode: Mode | undefined;
  /** Whether anything apart from `vault` would change. */
  changesJournals: boolean;
}

/** Someone who sets the same couple up again before restoring expects one journal, not two. */
async function findEmptyDuplicateJournal(
  app: Fondays,
  contents: Contents,
): Promise<string | undefined> {
  const { journals } = app.settings.getState();
  const open = openJournalOf(journals);
  if (!open || app.account.status.getState().email) return undefined;
  const others = journals.filter((journal) => journal !== open);
  const replacement = openJournalOf(mergeJournals(others, contents));
  if (!replacement || replacement.id === open.id) return undefined;
  const localRecords = await app.records.all(open.id);
  if (localRecords.length > 1 || collectPhotoIds(localRecords).length > 0) return undefined;
  const getIdentity = (couple: DataOf<'couple'> | undefined) =>
    couple && [couple.startDate, normaliseNames(couple)];
  const isSameCouple = dequal(
    getIdentity(findCouple(localRecords, open.id)),
    getIdentity(findCouple(contents.records, replacement.id)),
  );
  return isSameCouple ? open.id : undefined;
}

/** Includes those that are on this device under a key that it lacks. */
async function findMissingVaultPhotos(
  app: Fondays,
  contents: Contents,
): Promise<Contents['vault']> {
  const missing = [];
  for (const photo of contents.vault) {
    const isInBackup = contents.checksums[getPhotoPath('vault', photo.id, 'full')] !== undefined;
    if (isInBackup && !(await app.privacy.vault.read(photo.id, 'full'))) missing.push(photo);
  }
  return missing;
}

async function findMissingPhotoFiles(
  app: Fondays,
  contents: Contents,
  photoIds: string[],
): Promise<Map<string, MediaRef>> {
  const localFiles = await app.photos.list();
  const missing = new Map<string, MediaRef>();
  for (const id of photoIds) {
    for (const size of PHOTO_SIZES) {
      const path = getPhotoPath('photos', id, size);
      if (contents.checksums[path] && !localFiles[size].has(id)) missing.set(path, { id, size });
    }
  }
  return missing;
}

function chooseMode({ mode, records }: Contents): Mode | undefined {
  const hasKind = (kind: string) => records.some((record) => record.kind === kind);
  if (hasKind('profile') && (mode === 'single' || !hasKind('couple'))) return 'single';
  return hasKind('couple') ? 'couple' : undefined;
}

export async function planRestore(app: Fondays, backup: Contents): Promise<RestorePlan> {
  const contents = await separateReusedJournals(app, backup);
  const localRecords = await app.records.all();
  const now = app.edits.correctedNow();
  const emptyJournalId = await findEmptyDuplicateJournal(app, contents);
  const settings = app.settings.getState();
  const localJournals = settings.journals.filter(({ id }) => id !== emptyJournalId);
  const journals = mergeJournals(localJournals, contents);
  const coupleJournals = [...journals].reverse().flatMap((journal): RestoredJournal[] => {
    const exported = contents.journals.find(({ id }) => id === journal.id);
    if (!exported) return [];
    const becomesPast =
      !exported.closedAt && !!journal.closedAt && !localJournals.includes(journal);
    const couple = findCouple(localRecords, journal.id) ?? findCouple(contents.records, journal.id);
    return [{ journal, couple, becomesPast }];
  });

  // The backup may be older than a photo's move to the vault.
  const hiddenIds = await readHiddenPhotoIds(app);
  const records = contents.records
    .filter((exported) => {
      const local = app.records.collection(exported.journalId, exported.kind).get(exported.id);
      return belongsInBackup(exported, now) && shouldRestoreRecord(local, exported, now);
    })
    .map((exported) => omitHiddenPhotos(exported, hiddenIds));
  const photoIds = collectPhotoIds([...records, ...localRecords]).filter(
    (id) => !hiddenIds.has(id),
  );
  const photoFiles = await findMissingPhotoFiles(app, contents, photoIds);

  const isSetUp = settings.mode === 'single' || (settings.mode && settings.journals.length > 0);
  const mode = isSetUp ? undefined : chooseMode(contents);
  const addsJournal = journals.length > localJournals.length;
  return {
    contents,
    coupleJournals,
    hasPersonalJournal: contents.records.some(({ journalId }) => journalId === PERSONAL),
    records,
    photoFiles,
    vault: await findMissingVaultPhotos(app, contents),
    entryCount: records.filter(isUserEntry).length,
    photoCount: new Set(Array.from(photoFiles.values(), ({ id }) => id)).size,
    emptyJournalId,
    mode,
    changesJournals: records.length > 0 || photoFiles.size > 0 || addsJournal || mode !== undefined,
  };
}

export function isEmptyPlan({ changesJournals, vault }: RestorePlan): boolean {
  return !changesJournals && vault.length === 0;
}
